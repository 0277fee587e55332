import { useDeferredValue } from "react";

/**
 * Draws changes to its children as a transition, so that a feed's arrival never holds up a tap.
 * The changes wait for other transitions, so it is not for forms or for a long `Staged` screen.
 */
const Deferred = ({ children }) => useDeferredValue(children);

export default Deferred;
