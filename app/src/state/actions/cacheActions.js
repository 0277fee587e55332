import { feedCache } from "@/utils/feedCache";
import { clearImageCache } from "@/utils/imageCache";
import { feedStore } from "@/utils/storage/feedStore";

import { cacheCleared } from "./feedsActions";

/** Removes every cached feed and picture, and nothing that the user made. */
export const clearCache = () => async (dispatch) => {
    await Promise.all([feedStore.clear(), clearImageCache()]);
    feedCache.forget();
    dispatch(cacheCleared());
};
