import { createAction } from "@reduxjs/toolkit";

import { readDocuments } from "@/utils/storage/documents";
import { readLocations } from "@/utils/storage/locations";

/** Carries `{ locations, documents }`. Each reducer takes what is its own. */
export const savedStateLoaded = createAction("startup/savedStateLoaded");

export const loadSavedState = () => async (dispatch) => {
    const [locations, documents] = await Promise.all([readLocations(), readDocuments()]);
    dispatch(savedStateLoaded({ locations, documents }));
};
