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
