import { createReducer } from "@reduxjs/toolkit";

import { feedChanged, feedsDropped } from "../actions/feedsActions";

export default createReducer({}, (builder) =>
    builder
        .addCase(feedChanged, (state, { payload }) => {
            state[payload.id] = payload.entry;
        })
        .addCase(feedsDropped, (state, { payload }) => {
            for (const id of payload) delete state[id];
        })
);
