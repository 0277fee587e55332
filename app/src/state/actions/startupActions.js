import { createAction } from "@reduxjs/toolkit";

import { readDocuments } from "@/utils/storage/documents";
import { readLocations } from "@/utils/storage/locations";

import { verdictFeeds } from "../selectors/verdictSelectors";
import { showCachedFeeds } from "./feedsActions";

/** Carries `{ locations, documents }`. Each reducer takes what is its own. */
export const savedStateLoaded = createAction("startup/savedStateLoaded");

/** Reads what the user saved, and what the first verdict needs from the cache. */
export const loadSavedState = () => async (dispatch) => {
    const [locations, documents] = await Promise.all([readLocations(), readDocuments()]);
    dispatch(savedStateLoaded({ locations, documents }));
    await dispatch(
        showCachedFeeds(verdictFeeds(locations.filter((place) => place.isActive)))
    );
};
