import { updateDocument } from "@/utils/storage/documents";

import { settingsSaved } from "./settingsActions";

/** Stores one end of quiet hours, unless they were switched off while it was being typed. */
export const saveQuietTime = (name, time) => async (dispatch) => {
    const settings = await updateDocument("settings", (saved) =>
        saved.quietStart ? { ...saved, [name]: time } : saved
    );
    dispatch(settingsSaved(settings));
};
