import { kindOfKey } from "@aurora/core";
import { createAction } from "@reduxjs/toolkit";

import { updateDocument } from "@/utils/storage/documents";

export const rulesSaved = createAction("alerts/rulesSaved");

/** Stores changes to some AlertRules, given by kind. Rejects if they cannot be stored. */
export const saveRules = (changes) => async (dispatch) => {
    const rules = await updateDocument("alertRules", (saved = {}) => {
        const changed = Object.entries(changes).map(([kind, change]) => [
            kind,
            { ...saved[kind], ...change }
        ]);
        return { ...saved, ...Object.fromEntries(changed) };
    });
    dispatch(rulesSaved(rules));
};

/** Moves each rule's `lastFiredAt` on to the latest of these `[key, time]` firings. */
export const noteFirings = (firings) => async (dispatch, getState) => {
    const { rules } = getState().alerts;
    const changes = {};
    for (const [key, time] of firings) {
        const kind = kindOfKey(key);
        if (rules[kind] && time > (changes[kind] ?? rules[kind]).lastFiredAt) {
            changes[kind] = { lastFiredAt: time };
        }
    }
    if (Object.keys(changes).length > 0) await dispatch(saveRules(changes));
};
