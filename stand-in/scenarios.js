/**
 * The made-up conditions that the stand-in can serve. "broken" has the quiet sky, and every
 * feed fails in its own way.
 */
export const SCENARIOS = {
    quiet: { storm: false, kp: 1.67, cloudPct: 8 },
    storm: { storm: true, kp: 7, cloudPct: 8 },
    overcast: { storm: true, kp: 7, cloudPct: 100 },
    broken: { storm: false, kp: 1.67, cloudPct: 8, broken: true }
};
