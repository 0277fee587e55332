import { createAction } from "@reduxjs/toolkit";

import { askForNotifications, notificationAccess } from "@/utils/notifications";

/** Carries some of `{ access, background, delivery, failedSync }`; see the reducer. */
export const alertStatusChanged = createAction("alerts/statusChanged");

/** Looks up whether notifications are allowed, and resolves to the answer. */
export const readAccess = () => async (dispatch) => {
    const access = await notificationAccess();
    dispatch(alertStatusChanged({ access }));
    return access;
};

export const allowNotifications = () => async (dispatch) => {
    await askForNotifications();
    return dispatch(readAccess());
};
