import { AppState } from "react-native";

/**
 * Calls `onTick` now, at every multiple of `stepMs` on the clock, and on return to the
 * foreground. It rests in the background. Returns the function that stops it.
 */
export const startTicker = (stepMs, onTick) => {
    let timer;
    const tick = () => {
        clearTimeout(timer);
        timer = setTimeout(tick, stepMs - (Date.now() % stepMs));
        onTick();
    };
    const subscription = AppState.addEventListener("change", (state) =>
        state === "active" ? tick() : clearTimeout(timer)
    );
    tick();
    return () => {
        clearTimeout(timer);
        subscription?.remove();
    };
};
