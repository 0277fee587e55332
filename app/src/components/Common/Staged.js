import { Children, startTransition, useEffect, useState } from "react";

/**
 * Mounts its `first` children at once and the rest one a frame, so that a long screen never
 * holds up its own first paint or a tap.
 */
const Staged = ({ first = 1, children }) => {
    const parts = Children.toArray(children);
    const [count, setCount] = useState(first);
    const waiting = count < parts.length;

    useEffect(() => {
        if (!waiting) return;
        const frame = requestAnimationFrame(() =>
            startTransition(() => setCount(count + 1))
        );
        return () => cancelAnimationFrame(frame);
    }, [count, waiting]);

    return parts.slice(0, count);
};

export default Staged;
