import { createReducer } from "@reduxjs/toolkit";

import { zoneChanged } from "../actions/clockActions";

// `movedTo` is null while the phone stays in the zone that the app was started in
export default createReducer({ movedTo: null }, (builder) =>
    builder.addCase(zoneChanged, (_, { payload }) => ({ movedTo: payload }))
);
