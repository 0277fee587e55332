import { foldName } from "../places/placeRow.js";
import alertTerms from "./alertTerms.js";
import auroraTerms from "./auroraTerms.js";
import eclipseTerms from "./eclipseTerms.js";
import eventTerms from "./eventTerms.js";
import photoTerms from "./photoTerms.js";
import skyTerms from "./skyTerms.js";
import solarTerms from "./solarTerms.js";
import tonightTerms from "./tonightTerms.js";

/** Every GlossaryEntry: `{ key, title, body, tonight }`. */
export const GLOSSARY = [
    tonightTerms,
    auroraTerms,
    solarTerms,
    skyTerms,
    eclipseTerms,
    eventTerms,
    alertTerms,
    photoTerms
].flatMap((terms) => Object.entries(terms).map(([key, entry]) => ({ key, ...entry })));

const byKey = new Map(GLOSSARY.map((entry) => [entry.key, entry]));

/** The entry with this key, in any letter case, or null. */
export const glossaryEntry = (key) => byKey.get(String(key).toLowerCase()) ?? null;

let index = null;

/** The entries that mention every word of `query`, by title, with title matches first. */
export const searchGlossary = (query) => {
    index ??= GLOSSARY.map((entry) => ({
        entry,
        title: foldName(entry.title),
        text: foldName(`${entry.title} ${entry.body} ${entry.tonight}`)
    })).sort((a, b) => (a.title < b.title ? -1 : 1));

    const words = foldName(query).split(" ");
    const mentions = (text) => words.every((word) => text.includes(word));
    return [
        ...index.filter(({ title }) => mentions(title)),
        ...index.filter(({ title, text }) => !mentions(title) && mentions(text))
    ].map(({ entry }) => entry);
};
