import isEqual from "lodash/isEqual";
import { memo } from "react";

/** Draws `Card` again only when its own feeds, `keys`, change, and not for the screen's others. */
const FeedCard = ({ Card, feeds, keys }) => <Card feeds={feeds} keys={keys} />;

const ownStates = ({ feeds, keys }) =>
    feeds.states.filter((state) => keys.includes(state.key));

const isUnchanged = (before, after) =>
    after.keys.every((key) => before.feeds.data[key] === after.feeds.data[key]) &&
    isEqual(ownStates(before), ownStates(after));

export default memo(FeedCard, isUnchanged);
