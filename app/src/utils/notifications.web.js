// The web preview has no notifications
export const askForNotifications = async () => false;
