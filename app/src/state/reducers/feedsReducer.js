import { createReducer } from "@reduxjs/toolkit";

import { cacheCleared, feedChanged, feedDropped } from "../actions/feedsActions";

export default createReducer({}, (builder) =>
    builder
        .addCase(feedChanged, (state, { payload }) => {
            state[payload.id] = payload.entry;
        })
        .addCase(feedDropped, (state, { payload }) => {
            delete state[payload];
        })
        .addCase(cacheCleared, () => ({}))
);
