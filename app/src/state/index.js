import { configureStore } from "@reduxjs/toolkit";

import rootReducer from "./reducers";

// Development checks would otherwise walk every cached feed on every action
const skipFeeds = { ignoredPaths: ["feeds"] };

// The default, an animation frame, would draw a tab's feed changes ahead of its first paint
const autoBatch = { type: "timer", timeout: 30 };

export default configureStore({
    reducer: rootReducer,
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch }),
    middleware: (getDefaultMiddleware) =>
        getDefaultMiddleware({
            immutableCheck: skipFeeds,
            serializableCheck: { ...skipFeeds, ignoredActionPaths: ["payload.entry"] }
        })
});
