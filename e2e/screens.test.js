import axe from "axe-core";
import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { describe, test } from "node:test";

import { glossaryEntry } from "../core/index.js";
import { PLACES, launchApp } from "./support/app.js";
import { SCREENS, SCREEN_ERROR, visit } from "./support/screens.js";

const SMALL_PHONE = { width: 320, height: 568 };
const WCAG = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];
const LEAKED_VALUE = /NaN|\bundefined\b|\bnull\b|Invalid date|Infinity|\[object/;

// "02:00 local" is the spec's fixed hour for a radiant, and no moment on the user's clock
const UNMARKED_TIME = /\d\d:\d\d(?!(:\d\d)?((–| to )\d\d:\d\d)?\sUTC| local)/;

/** Runs in the page: each piece of text in view, and the info buttons' keys. */
const readScreen = () => {
    const shown = [...document.querySelectorAll("#root *")].filter(
        (node) => node.checkVisibility() && !node.closest('[aria-hidden="true"]')
    );
    const scrollsSideways = (node) =>
        node !== null &&
        (getComputedStyle(node).overflowX === "auto" ||
            scrollsSideways(node.parentElement));
    const sticksOut = (node) => {
        const range = document.createRange();
        range.selectNodeContents(node);
        const isShortened = getComputedStyle(node).textOverflow === "ellipsis";
        const { left, right } = (isShortened ? node : range).getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !scrollsSideways(node);
    };
    const hasText = (node) =>
        [...node.childNodes].some((child) => child.nodeType === Node.TEXT_NODE);
    const chartOf = (node) => node.closest('[role="img"]')?.parentElement;

    return {
        pageWidth: document.documentElement.scrollWidth,
        texts: shown.filter(hasText).map((node) => ({
            text: node.textContent,
            sticksOut: sticksOut(node),
            underUtcHeading:
                Boolean(node.closest('[data-testid="bulletin-text"]')) ||
                /Times in UTC/.test(chartOf(node)?.textContent)
        })),
        labels: shown.map((node) => node.ariaLabel ?? node.value).filter(Boolean),
        terms: shown.flatMap(
            (node) => node.dataset.testid?.match(/(?<=^info-)(?!.*-container$).+/) ?? []
        )
    };
};

const accessViolations = async (page) => {
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate(
        (runOnly) =>
            window.axe.run({ runOnly, iframes: false, resultTypes: ["violations"] }),
        WCAG
    );
    return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
};

/** What is wrong with the screen in view, as a list of sentences. */
const faultsOf = async ({ page }, { utc }) => {
    const { pageWidth, texts, labels, terms } = await page.evaluate(readScreen);
    const having = (fault, isWrong) =>
        texts.filter(isWrong).map(({ text }) => `${fault}: ${text}`);
    return [
        pageWidth > SMALL_PHONE.width && `the page is ${pageWidth} wide`,
        ...having("off the side", ({ sticksOut }) => sticksOut),
        ...having("threw", ({ text }) => SCREEN_ERROR.test(text)),
        ...[...texts.map(({ text }) => text), ...labels]
            .filter((text) => LEAKED_VALUE.test(text))
            .map((text) => `leaked value: ${text}`),
        ...having(
            "not marked UTC",
            (each) => utc && !each.underUtcHeading && UNMARKED_TIME.test(each.text)
        ),
        ...terms.filter((key) => !glossaryEntry(key)).map((key) => `no entry: ${key}`),
        ...(await accessViolations(page))
    ].filter(Boolean);
};

const checkEveryScreen = async (app, { utc = false, withData = false } = {}) => {
    const faults = [];
    for (const screen of SCREENS) {
        const found = await visit(app, screen);
        const here = await faultsOf(app, { utc });
        if (withData && !found) here.push("no row leads here");
        faults.push(...here.map((fault) => `${screen.route}, ${screen.path}: ${fault}`));
    }
    assert.deepEqual(faults, []);
};

test("the list of screens has every route", () => {
    const routes = readdirSync(new URL("../app/app", import.meta.url), {
        recursive: true
    })
        .filter((file) => /(?<!_layout)\.js$/.test(file))
        .map((file) => file.replaceAll("\\", "/").replace(/\.js$/, ""));
    assert.deepEqual(new Set(SCREENS.map(({ route }) => route)), new Set(routes));
});

describe("every screen is accessible and fits a small phone", { concurrency: 2 }, () => {
    test("on a storm night, with every time marked UTC", async (t) => {
        const app = await launchApp(t, {
            scenario: "storm",
            place: PLACES.edinburgh,
            viewport: SMALL_PHONE
        });
        await app.tap("Settings");
        await app.tap("UTC");
        await app.page.goBack();
        await app.expectText("tonight", "UTC");
        await checkEveryScreen(app, { utc: true, withData: true });
    });

    test("offline on a fresh install", async (t) => {
        const app = await launchApp(t, { viewport: SMALL_PHONE });
        app.goOffline();
        await app.onboard(PLACES.hobart);
        await checkEveryScreen(app);
    });

    test("with no saved place", async (t) => {
        const app = await launchApp(t, { viewport: SMALL_PHONE });
        await app.tap("Skip for now");
        await app.button("Add a location").waitFor();
        await checkEveryScreen(app);
    });
});
