import { useSelector } from "react-redux";

import { selectVerdict, verdictFeeds } from "@/state/selectors/verdictSelectors";

import useFeeds from "./useFeeds";
import useNow from "./useNow";

/**
 * A place's verdict, kept current: `{ verdict, feeds, now, settling }`. The verdict is null
 * with no place and until the cache is read. `settling` means that a first reply is awaited.
 */
const useVerdict = (place) => {
    const now = useNow();
    const feeds = useFeeds(verdictFeeds(place ? [place] : []));
    const verdict = useSelector((state) =>
        place ? selectVerdict(state, place, now) : null
    );
    const settling = feeds.states.some(
        (state) => state.loading && state.fetchedAt === null
    );
    return { verdict, feeds, now, settling };
};

export default useVerdict;
