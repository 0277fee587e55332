import { before, describe } from "node:test";

/** Declares the same tests under two time zones, one on each side of UTC. */
export const inEachZone = (declareTests) => {
    for (const zone of ["America/Anchorage", "Australia/Adelaide"]) {
        describe(`TZ=${zone}`, () => {
            before(() => {
                process.env.TZ = zone;
            });
            declareTests(zone);
        });
    }
};
