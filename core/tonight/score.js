// An hour with no cloud forecast counts as half covered
export const UNKNOWN_CLOUD_PCT = 50;

const LABELS = [
    [70, "Great"],
    [50, "Good"],
    [30, "Possible"],
    [10, "Poor"]
];

/** The most that each term can add to the score. */
export const TERM_MAXIMA = { aurora: 40, sky: 35, moon: 15, dark: 10 };

/** The four terms of an hour's score. */
export const scoreTerms = ({ auroraPct, cloudPct, illumination, moonUp, fullyDark }) => ({
    aurora: (auroraPct ?? 0) * 0.4,
    sky: (100 - (cloudPct ?? UNKNOWN_CLOUD_PCT)) * 0.35,
    moon: (1 - illumination * moonUp) * 15,
    dark: fullyDark ? 10 : 5
});

export const sumTerms = ({ aurora, sky, moon, dark }) => aurora + sky + moon + dark;

/** The label of an unrounded score. */
export const scoreLabel = (score) =>
    LABELS.find(([floor]) => score >= floor)?.[1] ?? "Not tonight";
