import { renderRouter, screen } from "expo-router/testing-library";

import store from "@/state";
import { readDocuments } from "@/utils/storage/documents";

import { settle } from "./support/app";
import { fixtureClient } from "./support/feeds";

jest.mock("expo-sqlite", () => ({
    openDatabaseAsync: async () => {
        const db = require("./support/sqlite").openTestDatabase();
        const dump = require.resolve("./fixtures/release-1.0.sql");
        await db.execAsync(require("node:fs").readFileSync(dump, "utf8"));
        return db;
    }
}));

test("what release 1.0 stored opens whole, with no network", async () => {
    fixtureClient.offline = true;
    jest.useFakeTimers({ now: Date.parse("2027-01-06T17:30Z") });
    renderRouter("./app");
    await settle();

    const { locations, settings, alerts } = store.getState();
    expect(locations).toMatchObject([
        {
            name: "Tromsø",
            bortle: 4,
            driveMinutes: 90,
            alertsEnabled: false,
            isActive: false
        },
        {
            name: "Hobart",
            lat: -42.88,
            lon: 147.33,
            elevationM: 20,
            bortle: null,
            isActive: true
        }
    ]);
    expect(settings).toMatchObject({
        timeMode: "utc",
        distanceUnit: "mi",
        lensFNumber: 1.8,
        focalLengthMm: 14,
        quietStart: "23:00",
        quietEnd: "07:00"
    });
    expect(alerts.rules).toMatchObject({
        kp: { threshold: 5 },
        flare: { threshold: "X1", enabled: false }
    });
    expect((await readDocuments()).alertLedger.kp).toBe(Date.parse("2027-01-06T16:00Z"));
    expect(screen.getByTestId("verdict")).not.toHaveTextContent(/unknown|Provisional/);
});
