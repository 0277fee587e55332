// The system's side of notifications and background tasks. `system` is what the user would see.
jest.mock("expo-notifications", () => {
    const system = {};
    const asNotification = (request) => ({ request });
    const subscription = { remove: () => {} };
    return {
        system,
        AndroidImportance: { HIGH: 6 },
        SchedulableTriggerInputTypes: { DATE: "date" },
        setNotificationChannelAsync: async () => null,
        getPermissionsAsync: async () => system.permission,
        requestPermissionsAsync: jest.fn(
            async () => (system.permission = { granted: true })
        ),
        getDevicePushTokenAsync: async () => ({ data: "ab".repeat(32) }),
        scheduleNotificationAsync: async (request) =>
            (request.trigger.date ? system.scheduled : system.shown).push(request),
        getAllScheduledNotificationsAsync: async () => system.scheduled,
        cancelScheduledNotificationAsync: async (id) => {
            system.scheduled = system.scheduled.filter((each) => each.identifier !== id);
        },
        getPresentedNotificationsAsync: async () => system.shown.map(asNotification),
        setNotificationHandler: (handler) => Object.assign(system, handler),
        addNotificationReceivedListener: () => subscription,
        addNotificationResponseReceivedListener: (listener) => {
            system.tap = (request) => listener({ notification: asNotification(request) });
            return subscription;
        },
        getLastNotificationResponse: () => null,
        clearLastNotificationResponse: () => {}
    };
});

jest.mock("expo-task-manager", () => ({
    defineTask: jest.fn(),
    isTaskRegisteredAsync: async () => false
}));

jest.mock("expo-background-fetch", () => ({
    BackgroundFetchResult: { NoData: 1, NewData: 2, Failed: 3 },
    BackgroundFetchStatus: { Denied: 1, Restricted: 2, Available: 3 },
    getStatusAsync: async () => 3,
    registerTaskAsync: jest.fn(),
    unregisterTaskAsync: jest.fn()
}));

beforeEach(() => {
    Object.assign(require("expo-notifications").system, {
        permission: { granted: false, canAskAgain: true },
        shown: [],
        scheduled: []
    });
});
