import { Children, startTransition, useCallback, useState } from "react";

import useWhileFocused from "@/hooks/useWhileFocused";

/**
 * Mounts its `first` children at once, and the rest one a frame while its screen is in view,
 * so that a long screen never holds up its own first paint or a tap.
 */
const Staged = ({ first = 1, children }) => {
    const parts = Children.toArray(children);
    const [count, setCount] = useState(first);
    const waiting = count < parts.length;

    useWhileFocused(
        useCallback(() => {
            if (!waiting) return;
            const frame = requestAnimationFrame(() =>
                startTransition(() => setCount(count + 1))
            );
            return () => cancelAnimationFrame(frame);
        }, [count, waiting])
    );

    return parts.slice(0, count);
};

export default Staged;
