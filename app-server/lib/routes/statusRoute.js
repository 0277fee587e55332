import { Router } from "express";
import { createRequire } from "node:module";

const { description, version } = createRequire(import.meta.url)("../../package.json");

const ROUTES = {
    "GET /health": "Whether the feeds are fresh, and which platforms can be pushed to",
    "PUT /registrations/:installId": "Saves an install's registration",
    "GET /registrations/:installId": "Reads it",
    "DELETE /registrations/:installId": "Deletes it",
    "DELETE /registrations/:installId/locations/:locationId": "Removes one of its places"
};

export const statusRoute = ({ feeds, channels }) =>
    Router()
        .get("/", (_request, response) =>
            response.json({
                name: "Aurora Space Weather",
                description,
                version,
                routes: ROUTES
            })
        )
        .get("/health", (_request, response) => {
            const fresh = feeds.freshKinds();
            const healthy = fresh.kp && fresh.flare;
            response
                .status(healthy ? 200 : 503)
                .json({ healthy, fresh, push: Object.keys(channels) });
        });
