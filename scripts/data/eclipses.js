// Builds the eclipse table, by fitting elements at every new and full Moon and keeping those
// at which a shadow touches.
import { SearchMoonPhase } from "astronomy-engine";
import mapValues from "lodash/mapValues.js";
import range from "lodash/range.js";

import { closestApproach } from "../../core/sky/eclipses/contacts.js";
import { ELEMENT_LAYOUT } from "../../core/sky/eclipses/elements.js";
import { groundPassage, shadowFrame } from "../../core/sky/eclipses/ground.js";
import { lunarPhases } from "../../core/sky/eclipses/lunarPhases.js";
import { DAY, HOUR, SECOND, wrap180 } from "../../core/units.js";
import { ELEMENTS_AT, deltaTAt } from "./eclipseGeometry.js";
import { writeModule } from "./writeModule.js";

const FIRST_YEAR = 2017;
const LAST_YEAR = 2100;
const FIT_HOURS = 3;
const PHASE_DEG = { solar: 0, lunar: 180 };

/** The polynomial through `f` at Chebyshev's nodes, lowest power first. */
const fit = (f, count) => {
    const nodes = range(count).map(
        (i) => FIT_HOURS * Math.cos((Math.PI * (i + 0.5)) / count)
    );
    const lagrangeTerms = nodes.map((node) =>
        nodes
            .filter((other) => other !== node)
            .reduce(
                (terms, other) =>
                    [0, ...terms].map(
                        (raised, i) => (raised - other * (terms[i] ?? 0)) / (node - other)
                    ),
                [f(node)]
            )
    );
    return range(count).map((i) => lagrangeTerms.reduce((sum, each) => sum + each[i], 0));
};

const fitEclipse = (kind, syzygy) => {
    const elementsAt = ELEMENTS_AT[kind];
    const closest = closestApproach((time) => {
        const { x, y } = elementsAt(time);
        return Math.hypot(x, y);
    }, syzygy);

    // Greatest eclipse is kept as a whole second of Terrestrial Time
    const deltaTMs = Math.round(deltaTAt(closest) * SECOND);
    const secondsTT = Math.round((closest + deltaTMs) / SECOND);
    const greatestAt = secondsTT * SECOND - deltaTMs;

    const mu = wrap180(elementsAt(greatestAt).mu);
    const besselian = mapValues(ELEMENT_LAYOUT[kind], ([count], name) =>
        fit((hours) => {
            const value = elementsAt(greatestAt + hours * HOUR)[name];
            return name === "mu" ? mu + wrap180(value - mu) : value;
        }, count)
    );
    return {
        kind,
        secondsTT,
        deltaTMs,
        greatestAt,
        deltaT: deltaTMs / SECOND,
        besselian
    };
};

const solarSubtype = (eclipse) => {
    const { l1, l2 } = eclipse.besselian;
    const axis = groundPassage(eclipse, 0);
    if (axis.miss >= l1[0]) return null;
    if (axis.miss >= Math.abs(l2[0])) return "partial";
    if (axis.miss >= 0) return l2[0] < 0 ? "total" : "annular";

    // A hybrid's umbra reaches the ground at some points of the central line and not at others
    const { start, end } = axis.span();
    const totals = range(101).map((i) => {
        const frame = shadowFrame(eclipse, start + ((end - start) * i) / 100);
        return frame.umbraAt(frame.surface(0)[2]) < 0;
    });
    if (!totals.includes(false)) return "total";
    return totals.includes(true) ? "hybrid" : "annular";
};

const SUBTYPE_OF = {
    solar: solarSubtype,
    lunar: (eclipse) => lunarPhases(eclipse).phases.at(-1)?.subtype
};

const eclipses = [];
for (const [kind, phaseDeg] of Object.entries(PHASE_DEG)) {
    const next = (time) => SearchMoonPhase(phaseDeg, new Date(time), 40).date.getTime();
    const end = Date.UTC(LAST_YEAR + 1, 0);
    for (let time = next(Date.UTC(FIRST_YEAR, 0)); time < end; time = next(time + DAY)) {
        const eclipse = fitEclipse(kind, time);
        const subtype = SUBTYPE_OF[kind](eclipse);
        if (subtype) eclipses.push({ ...eclipse, subtype });
    }
}

const ROWS = eclipses
    .sort((a, b) => a.greatestAt - b.greatestAt)
    .map(({ kind, subtype, secondsTT, deltaTMs, besselian }) => [
        kind,
        subtype,
        secondsTT,
        deltaTMs,
        ...Object.entries(ELEMENT_LAYOUT[kind]).flatMap(([name, [, scale]]) =>
            besselian[name].map((term) => Math.round(term * scale))
        )
    ]);

writeModule(
    "core/data/eclipses.generated.js",
    "Computed with Astronomy Engine, by Don Cross.",
    { FIRST_YEAR, LAST_YEAR, ROWS }
);
