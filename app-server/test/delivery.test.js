import { FEEDS, HOUR, MINUTE, SECOND } from "@aurora/core";
import Database from "better-sqlite3";
import assert from "node:assert/strict";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import pino from "pino";

import { listen } from "../../stand-in/index.js";
import { alertBodies } from "../../stand-in/push/alertFeeds.js";
import { createApp } from "../lib/app.js";
import { createDelivery } from "../lib/controllers/deliveryController.js";
import { createPoller } from "../lib/controllers/pollController.js";
import { createContext } from "../lib/server.js";
import { readSettings } from "../lib/settings.js";
import { registrationBody } from "./support/backend.js";

/** The controllers on a clock that the test moves, with no network. `after(ms)` is one round. */
const setUp = (DATABASE_FILE = ":memory:") => {
    const world = { now: Date.UTC(2027, 0, 6, 17), kp: 6, outcome: "sent", tries: [] };
    const bodies = alertBodies(world);
    const send = async (token) => {
        world.tries.push(token);
        return { outcome: world.outcome };
    };
    const context = createContext({
        settings: readSettings({ DATABASE_FILE, FEEDS_URL: "http://127.0.0.1" }),
        log: pino({ enabled: false }),
        clock: () => world.now,
        client: {
            get: async (url) => ({
                text: JSON.stringify(bodies[new URL(url).pathname](world))
            })
        },
        channels: { ios: { send } }
    });
    const after = async (ms) => {
        world.now += ms;
        const delivery = createDelivery(context);
        await createPoller(context, delivery)();
        await delivery.drain("ios");
        return world.tries.length;
    };
    return { world, bodies, context, after };
};

test("a failed send is retried after a growing wait, and then only once in 6 hours", async () => {
    const { world, context, after } = setUp();
    context.registrations.save({ installId: "one", ...registrationBody() }, "secret", 0);
    world.outcome = "failed";
    assert.deepEqual(
        [
            await after(0),
            await after(9 * SECOND),
            await after(4 * SECOND),
            await after(19 * SECOND)
        ],
        [1, 1, 2, 2]
    );
    world.outcome = "sent";
    assert.deepEqual(
        [await after(MINUTE), await after(5 * HOUR), await after(HOUR)],
        [3, 3, 4]
    );
});

test("an alert that waited out a long outage is not sent late", async () => {
    const { world, context, after } = setUp();
    context.registrations.save({ installId: "one", ...registrationBody() }, "secret", 0);
    world.outcome = "failed";
    await after(0);
    Object.assign(world, { outcome: "sent", kp: 2 });
    assert.equal(await after(HOUR), 1);
});

test("/health is 503 before the first poll and when Kp has frozen", async (t) => {
    const { world, bodies, context, after } = setUp();
    const { url, close } = await listen(createApp(context));
    t.after(close);
    const status = async () => (await fetch(`${url}/health`)).status;
    assert.equal(await status(), 503);
    await after(0);
    assert.equal(await status(), 200);
    const frozen = bodies[FEEDS.kpMinute.path()](world);
    bodies[FEEDS.kpMinute.path()] = () => frozen;
    await after(HOUR);
    assert.equal(await status(), 503);
});

test("a database from release 1.0 opens with its secrets, ledger and queue", async (t) => {
    const folder = mkdtempSync(join(tmpdir(), "aurora-server-"));
    const file = join(folder, "old.db");
    new Database(file)
        .exec(readFileSync(new URL("fixtures/release-1.0.sql", import.meta.url), "utf8"))
        .close();
    const { world, context, after } = setUp(file);
    t.after(() => {
        context.database.close();
        rmSync(folder, { recursive: true });
    });
    await after(MINUTE);
    assert.deepEqual(world.tries, ["token-queued"]);
    assert.equal(context.registrations.belongsToAnother("sent", "secret"), false);
    assert.equal(context.registrations.belongsToAnother("sent", "other"), true);
});

test("a bad setting is named", () => {
    assert.throws(() => readSettings({ PORT: "eighty" }), /PORT must be a whole number/);
    assert.throws(
        () => readSettings({ APNS_KEY_ID: "A" }),
        /APNS_KEY_FILE and APNS_TEAM_ID/
    );
});
