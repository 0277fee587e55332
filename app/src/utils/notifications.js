import * as Notifications from "expo-notifications";

export const ALERT_CHANNEL = "alerts";

/** Shows the system's prompt, if it still may, and resolves to whether alerts are allowed. */
export const askForNotifications = async () => {
    // Android 13 shows its prompt only once a channel exists. Elsewhere this does nothing.
    await Notifications.setNotificationChannelAsync(ALERT_CHANNEL, {
        name: "Sky alerts",
        importance: Notifications.AndroidImportance.HIGH
    });
    return (await Notifications.requestPermissionsAsync()).granted;
};
