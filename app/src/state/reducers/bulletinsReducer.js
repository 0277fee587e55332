import { createReducer } from "@reduxjs/toolkit";

import { readStateSaved } from "../actions/bulletinsActions";
import { savedStateLoaded } from "../actions/startupActions";

// Kept apart from the feed, so that it outlives a refresh. `readUntil` is null until the first list.
const DEFAULTS = { readUntil: null, readIds: [] };

export default createReducer(DEFAULTS, (builder) =>
    builder
        .addCase(savedStateLoaded, (_, { payload }) => ({
            ...DEFAULTS,
            ...payload.documents.bulletins
        }))
        .addCase(readStateSaved, (_, { payload }) => ({ ...DEFAULTS, ...payload }))
);
