import { DEFAULT_RULES, rulesFrom } from "@aurora/core";
import { createReducer } from "@reduxjs/toolkit";

import { rulesSaved } from "../actions/rulesActions";
import { savedStateLoaded } from "../actions/startupActions";

export default createReducer({ rules: DEFAULT_RULES }, (builder) =>
    builder
        .addCase(savedStateLoaded, (state, { payload }) => {
            state.rules = rulesFrom(payload.documents.alertRules);
        })
        .addCase(rulesSaved, (state, { payload }) => {
            state.rules = rulesFrom(payload);
        })
);
