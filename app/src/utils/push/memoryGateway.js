import {
    alertForRegistration,
    dueForRegistration,
    flareEvent,
    mergeLedgers,
    parseFlareClass,
    stormEvent
} from "@aurora/core";

/**
 * A PushGateway with the backend's rules and no backend. Beyond the interface it has its
 * `registrations` by install, `reachable` to switch it off, and `injectKp` and `injectFlare`.
 */
export const createMemoryGateway = () => {
    const listeners = new Set();
    const registrations = new Map();

    const inject = (event) => {
        const now = Date.now();
        for (const registration of registrations.values()) {
            const { fired } = registration;
            if (dueForRegistration([event], registration, fired, now).length === 0)
                continue;
            fired[event.key] = now;
            const alert = alertForRegistration(event, registration, now, true);
            listeners.forEach((listener) => listener(alert));
        }
    };

    const reach = () => {
        if (!gateway.reachable) throw new Error("The gateway is unreachable");
    };

    const gateway = {
        registrations,
        reachable: true,

        register: async (registration) => {
            reach();
            const known = registrations.get(registration.installId)?.fired;
            const fired = mergeLedgers([known, registration.fired], Date.now());
            registrations.set(registration.installId, { ...registration, fired });
            return { push: true, fired: { ...fired } };
        },

        unregister: async (installId, locationId) => {
            reach();
            const registration = registrations.get(installId);
            if (registration && locationId) {
                registration.locations = registration.locations.filter(
                    ({ id }) => id !== locationId
                );
            } else registrations.delete(installId);
        },

        onNotification: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },

        injectKp: (kp) => inject(stormEvent(kp)),

        injectFlare: (className, start = Date.now()) =>
            inject(flareEvent({ ...parseFlareClass(className), start, peak: null }))
    };
    return gateway;
};
