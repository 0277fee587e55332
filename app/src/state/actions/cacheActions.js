import { feedCache } from "@/utils/feedCache";
import { feedStore } from "@/utils/storage/feedStore";

import { cacheCleared } from "./feedsActions";

/** Removes every cached feed and picture, and nothing that the user made. */
export const clearCache = () => async (dispatch) => {
    await Promise.all([feedStore.clear()]);
    feedCache.forget();
    dispatch(cacheCleared());
};
