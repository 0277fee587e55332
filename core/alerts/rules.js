export const KP_RANGE = { min: 1, max: 9 };
export const SEPARATION_RANGE = { min: 0.1, max: 10 };
export const PARADE_RANGE = { min: 3, max: 6 };

// An eclipse rule has no threshold of its own: the eclipse must be visible from the place
const DEFAULT_THRESHOLDS = {
    kp: 6,
    flare: "M5",
    conjunction: 2,
    parade: 4,
    eclipse: "visible"
};

/** Every AlertRule as it is on a fresh install, by kind. */
export const DEFAULT_RULES = Object.fromEntries(
    Object.entries(DEFAULT_THRESHOLDS).map(([kind, threshold]) => [
        kind,
        { id: kind, kind, threshold, enabled: true, lastFiredAt: null }
    ])
);

/** Every AlertRule by kind, from the changes to the defaults that were saved. */
export const rulesFrom = (saved) =>
    Object.fromEntries(
        Object.values(DEFAULT_RULES).map((rule) => [
            rule.kind,
            { ...rule, ...saved?.[rule.kind] }
        ])
    );
