import express from "express";
import assert from "node:assert/strict";
import { fileURLToPath } from "node:url";

import { createStandIn, listen } from "../../stand-in/index.js";
import { launchChromium } from "./chromium.js";

const WEB_BUILD = fileURLToPath(new URL("../../app/dist/web", import.meta.url));

export const PLACES = {
    fairbanks: { lat: "64.8", lon: "-147.7" },
    tromso: { lat: "69.65", lon: "18.96" },
    edinburgh: { lat: "55.95", lon: "-3.19" },
    hobart: { lat: "-42.88", lon: "147.33" },
    miami: { lat: "25.76", lon: "-80.19" }
};

const controlsFor = (page, origin) => {
    // Screens stay mounted behind the one in view
    const shown = (locator) => locator.filter({ visible: true });
    const app = {
        page,
        /** What is in view with this test id, text or field label. */
        byId: (id) => shown(page.getByTestId(id)),
        byText: (text) => shown(page.getByText(text)),
        field: (label) => shown(page.getByLabel(label, { exact: true })),
        button: (name) => shown(page.getByRole("button", { name, exact: true })),
        tap: (name) => app.button(name).last().click(),
        tab: (name) => page.getByTestId(`tab-${name}`).click(),
        /** Starts the app afresh at a route, as a restart or a deep link does. */
        open: (path = "/") => page.goto(origin + path),
        /** Waits until something in view with this test id has this text. */
        expectText: (id, text) =>
            app.byId(id).filter({ hasText: text }).first().waitFor(),
        /** Waits for the first replies, and gives the verdict's text. */
        verdict: async () => {
            await app.byId("verdict").filter({ hasNotText: "fetching" }).waitFor();
            return app.byId("verdict").innerText();
        },
        typeCoordinates: async ({ lat, lon }) => {
            await app.field("Latitude").fill(lat);
            await app.field("Longitude").fill(lon);
        },
        onboard: async (place) => {
            await app.typeCoordinates(place);
            await app.tap("Use these coordinates");
            await app.tap("Not now");
            await app.verdict();
        }
    };
    return app;
};

/**
 * Opens a fresh install in Chromium, with its own stand-in, and closes both after the test `t`.
 * A page error fails the test. `time` starts the page's and the stand-in's clocks, and `place`
 * goes through onboarding. `mount(server)` may add routes. The rest goes to Playwright.
 */
export const launchApp = async (
    t,
    {
        time = "2027-01-06T17:00Z",
        scenario,
        replay,
        place,
        path,
        build = WEB_BUILD,
        mount,
        ...context
    } = {}
) => {
    let shift = Date.parse(time) - Date.now();
    const standIn = createStandIn({ scenario, replay, clock: () => Date.now() + shift });
    const server = express().use("/feeds", standIn.app);
    mount?.(server);
    server.use(express.static(build), (_, response) =>
        response.sendFile("index.html", { root: build })
    );

    const [{ url, close }, browser] = await Promise.all([
        listen(server),
        launchChromium()
    ]);
    const errors = [];
    t.after(async () => {
        await browser.close();
        close();
        assert.deepEqual(errors, []);
    });

    const page = await browser.newPage({
        viewport: { width: 390, height: 844 },
        timezoneId: "Europe/Oslo",
        locale: "en-GB",
        ...context
    });
    page.setDefaultTimeout(45000);
    page.on("pageerror", (error) => errors.push(error.message));

    // Only Date is moved. Timers stay real, so that timings mean something.
    const setClock = (ms) => {
        const RealDate = (window.RealDate ??= Date);
        const now = () => RealDate.now() + ms;
        window.Date = new Proxy(RealDate, {
            construct: (target, args) => new target(...(args.length ? args : [now()])),
            get: (target, key) => (key === "now" ? now : target[key])
        });
    };
    await page.addInitScript(setClock, shift);

    const app = {
        ...controlsFor(page, url),
        standIn,
        errors,
        /** Moves both clocks on, as if the app had been in the background meanwhile. */
        advance: async (ms) => {
            shift += ms;
            await page.addInitScript(setClock, shift);
            await page.evaluate(setClock, shift);
            await page.evaluate(() =>
                document.dispatchEvent(new Event("visibilitychange"))
            );
        },
        /** Cuts off every feed, as airplane mode does. The app's own files still load. */
        goOffline: () => (standIn.faults["*"] = "offline")
    };
    await app.open(path);
    if (place) await app.onboard(place);
    return app;
};
