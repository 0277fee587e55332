import { HOUR, MINUTE, SECOND } from "../units.js";

/**
 * Who serves the feeds, and the limits that we keep.
 *
 * - `retryGapMs`: the least time between two requests for one feed, even on Retry.
 * - `refusedMs`: how long a feed is left alone after the provider answers with an error.
 * - `oneAtATime`: requests wait for each other.
 */
export const PROVIDERS = {
    swpc: {
        name: "NOAA SWPC",
        origin: "https://services.swpc.noaa.gov",
        retryGapMs: 2 * SECOND
    },
    openMeteo: {
        name: "Open-Meteo",
        origin: "https://api.open-meteo.com",
        retryGapMs: 2 * SECOND,
        oneAtATime: true
    },
    donki: {
        name: "NASA DONKI",
        origin: "https://ccmc.gsfc.nasa.gov",
        retryGapMs: 2 * SECOND
    },
    // CelesTrak firewalls an address that repeats refused requests within two hours
    celestrak: {
        name: "CelesTrak",
        origin: "https://celestrak.org",
        retryGapMs: MINUTE,
        refusedMs: 2 * HOUR
    },
    mpc: {
        name: "Minor Planet Center",
        origin: "https://www.minorplanetcenter.net",
        retryGapMs: 2 * SECOND
    }
};
