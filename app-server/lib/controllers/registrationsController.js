import { liveKinds, mergeLedgers } from "@aurora/core";

import { isInstallId, readRegistration } from "../models/registrationSchema.js";

const BEARER = /^Bearer ([\w-]{32,128})$/i;

export const createRegistrationsController = (context) => {
    const { database, registrations, alerts, feeds, channels, clock } = context;

    /** Why the phone must deliver its own alerts, or null when this server will. */
    const obstacle = ({ installId, platform, pushToken, rules }, offeredToken) => {
        if (offeredToken === null) return "no-token";
        if (!channels[platform]) return "no-credentials";
        if (pushToken === null) return "dead-token";
        const fresh = feeds.freshKinds();
        if (!liveKinds(rules).every((kind) => fresh[kind])) return "stale-feeds";
        return alerts.isStuck(installId) ? "delivery-failing" : null;
    };

    return {
        /** Admits the install that made a registration, or anyone to an unused id. */
        authorise: (request, response, next) => {
            const secret = BEARER.exec(request.get("Authorization") ?? "")?.[1];
            if (!secret) {
                return response.status(401).set("WWW-Authenticate", "Bearer").json({
                    error: "Send a bearer secret of 32 to 128 letters, digits or dashes."
                });
            }
            const installId = request.params.installId.toLowerCase();
            if (!isInstallId(installId)) {
                return response
                    .status(400)
                    .json({ error: "installId must be a UUID.", field: "installId" });
            }
            if (registrations.belongsToAnother(installId, secret)) {
                return response
                    .status(403)
                    .json({ error: "This registration belongs to another install." });
            }
            Object.assign(response.set("Cache-Control", "no-store").locals, {
                installId,
                secret
            });
            return next();
        },

        save: (request, response) => {
            const { installId, secret } = response.locals;
            const { fault, fired, ...fields } = readRegistration(request.body);
            if (fault) return response.status(400).json(fault);

            const now = clock();
            database.transaction(() => {
                registrations.save({ installId, ...fields }, secret, now);
                alerts.recordFired(
                    installId,
                    fields.platform,
                    mergeLedgers([fired], now)
                );
            })();
            const reason = obstacle(registrations.find(installId), fields.pushToken);
            return response.json({
                push: reason === null,
                reason,
                fired: mergeLedgers([alerts.delivered(installId)], now)
            });
        },

        read: (_request, response) => {
            const registration = registrations.find(response.locals.installId);
            return registration
                ? response.json(registration)
                : response.status(404).json({ error: "There is no such registration." });
        },

        remove: (_request, response) => {
            registrations.remove(response.locals.installId);
            response.sendStatus(204);
        },

        removeLocation: (request, response) => {
            registrations.removeLocation(
                response.locals.installId,
                request.params.locationId
            );
            response.sendStatus(204);
        }
    };
};
