import { createAction } from "@reduxjs/toolkit";
import union from "lodash/union";

import { updateDocument } from "@/utils/storage/documents";

// More than the archive holds in its busiest month
const MAX_READ_IDS = 500;

export const readStateSaved = createAction("bulletins/readStateSaved");

const saveReadState = (change) => async (dispatch) => {
    dispatch(readStateSaved(await updateDocument("bulletins", change)));
};

export const markRead = (id) =>
    saveReadState((saved) => ({
        ...saved,
        readIds: union(saved?.readIds, [id]).slice(-MAX_READ_IDS)
    }));

/** Counts every bulletin issued up to `time` as read. */
export const markReadUntil = (time) =>
    saveReadState((saved) => ({ ...saved, readUntil: time }));
