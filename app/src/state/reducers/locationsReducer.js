import { createReducer, original } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import { locationsChanged } from "../actions/locationsActions";
import { savedStateLoaded } from "../actions/startupActions";

export default createReducer([], (builder) =>
    builder
        .addCase(savedStateLoaded, (_, { payload }) => payload.locations)
        // An unchanged place keeps its identity, and with it its memoised verdict
        .addCase(locationsChanged, (state, { payload }) =>
            payload.map(
                (place) =>
                    original(state).find((old) => shallowEqual(old, place)) ?? place
            )
        )
);
