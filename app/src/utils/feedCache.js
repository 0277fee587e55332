import { createFeedCache } from "@aurora/core";

import env from "@/env";

import { feedClient } from "./feedClient";
import { logProblem } from "./log";
import { pause } from "./pause";
import { feedStore } from "./storage/feedStore";

/** The one cache that screens and the background task read feeds through. */
export const feedCache = createFeedCache({
    client: feedClient,
    store: feedStore,
    clock: () => Date.now(),
    log: logProblem,
    origin: env.FEEDS_URL,
    pause
});
