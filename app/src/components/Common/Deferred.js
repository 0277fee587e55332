import { useDeferredValue } from "react";

/**
 * Draws changes to its children as a transition, so that a feed's arrival never holds up a tap.
 * Their props lag by a few frames, so it is not for forms.
 */
const Deferred = ({ children }) => useDeferredValue(children);

export default Deferred;
