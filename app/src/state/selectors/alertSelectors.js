/** The AlertRule for "kp", "flare", "conjunction", "parade" or "eclipse". */
export const selectRule = (state, kind) => state.alerts.rules[kind];
