import { FEEDS, HOUR, createFeedCache, readFeed } from "@aurora/core";
import { createFeedClient } from "@aurora/core/feedClient";
import fc from "fast-check";
import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";

import { assertProperty } from "../../core/test/support/checks.js";
import { startStandIn } from "../index.js";

const NOW = Date.UTC(2027, 0, 6, 17);
const PARAMS = { lat: 69.65, lon: 18.96, group: "visual" };
const REFUSED = ["timeout", "offline", "serverError", "rateLimit", "loginPage"];

let standIn;
before(async () => {
    standIn = await startStandIn({ scenario: "storm", clock: () => NOW });
});
after(() => standIn.close());

/** Fetches a feed on top of a `stored` entry. Three hours on, every provider allows a Retry. */
const fetchFeed = (key, stored, fault) => {
    standIn.faults["*"] = fault;
    return createFeedCache({
        client: createFeedClient({ timeoutMs: fault === "timeout" ? 30 : 60000 }),
        store: {
            get: async () =>
                stored && { ...stored, fetchedAt: NOW - 3 * HOUR, etag: null },
            put: async () => {}
        },
        clock: () => NOW,
        log: () => {},
        origin: standIn.url
    }).refresh(key, PARAMS, { force: true });
};

const rowsIn = (data) => (Array.isArray(data) ? data.length : 1);

const rowSet = (data) => new Set([data].flat().map((row) => JSON.stringify(row)));

const JUNK = ["", "null", "NaN", "-1", "1e999", '"x"', "[]", "{}", "true", "-9999"];
const edit = fc.tuple(
    fc.noBias(fc.nat(9999)),
    fc.constantFrom("replace", "delete", "cut"),
    fc.constantFrom(...JUNK)
);

const mutate = (text, [position, kind, junk]) => {
    const at = Math.floor((text.length * position) / 10000);
    const [head, tail] = [text.slice(0, at), text.slice(at)];
    if (kind === "cut") return head;
    if (kind === "delete") return head + tail.slice(1 + junk.length);
    return head + tail.replace(/(?<=[:,[ ])("[^"]*"|-?[\d.]+)(?=[,\]} \r\n])/, junk);
};

for (const key of Object.keys(FEEDS)) {
    describe(key, () => {
        let good;
        let body;
        before(async () => {
            good = await fetchFeed(key);
            body = standIn.requests.at(-1).body;
            assert.equal(good.failure, null);
            // Later replies repeat this one, which saves making it again
            standIn.bodies[new URL(good.url).pathname] = () => body;
        });
        after(() => (standIn.bodies = {}));

        test("a refusal is recorded beside the last good data", async () => {
            for (const fault of REFUSED) {
                const { data, failure } = await fetchFeed(key, good, fault);
                assert.ok(failure, fault);
                assert.equal(data, good.data, fault);
            }
        });

        test("a cut body or renamed fields lose no rows", async () => {
            for (const fault of ["cutBody", "renamedFields"]) {
                const { data } = await fetchFeed(key, good, fault);
                assert.deepEqual(rowSet(data), rowSet(good.data), fault);
            }
        });

        test("a bare NaN costs one row at most", async () => {
            const { data } = await fetchFeed(key, good, "bareNaN");
            assert.ok(rowsIn(data) >= Math.max(1, rowsIn(good.data) - 1));
        });

        test("reversed order reads the same", async () => {
            const { data, dataTime } = await fetchFeed(key, good, "reversedOrder");
            assert.deepEqual(rowSet(data), rowSet(good.data));
            assert.equal(dataTime, good.dataTime);
        });

        test("a mutated body is refused in words, or gives data that can be stored", () => {
            const holds = (edits) => {
                let read;
                try {
                    read = readFeed(key, edits.reduce(mutate, body));
                } catch (error) {
                    return assert.equal(error.name, "Error", error.stack);
                }
                assert.ok(read.dropped >= 0);
                JSON.stringify(read.data, (name, value) => {
                    assert.ok(
                        value !== undefined &&
                            (typeof value !== "number" || Number.isFinite(value)),
                        name
                    );
                    return value;
                });
                assert.ok(!Number.isNaN(FEEDS[key].dataTime?.(read.data)));
            };
            assertProperty(
                fc.property(fc.array(edit, { minLength: 1, maxLength: 3 }), holds),
                body.length > 200000 ? 15 : 100
            );
        });
    });
}
