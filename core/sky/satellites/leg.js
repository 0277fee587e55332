import { RAD } from "../../units.js";
import { findCrossing } from "../crossings.js";
import { overlapSpans } from "../spans.js";

export const MIN_PASS_DEG = 10;

const MIN_SINE = Math.sin(MIN_PASS_DEG * RAD);

/** The cubic through two values and their rates (Hermite), as its terms in time since the first. */
const cubic = (from, fromRate, to, toRate, span) => {
    const slope = (to - from) / span;
    return {
        a: from,
        b: fromRate,
        c: (3 * slope - 2 * fromRate - toRate) / span,
        d: (fromRate + toRate - 2 * slope) / (span * span)
    };
};
const valueAt = ({ a, b, c, d }, t) => a + t * (b + t * (c + t * d));
const rateAt = ({ b, c, d }, t) => b + t * (2 * c + 3 * t * d);

const crossing = (f, start, end, first, last) =>
    findCrossing(f, 0, { time: start, value: first }, { time: end, value: last });

/** The time from 0 to `span` at which `rate` changes sign, or null. */
const turnOf = (rate, span) => {
    const first = rate(0);
    const last = rate(span);
    return first > 0 === last > 0 ? null : crossing(rate, 0, span, first, last);
};

/** The spans from 0 to `span` in which `f` is positive, given its one `turn`, if any. */
const positiveSpans = (f, turn, span) => {
    const spans = [];
    let start = 0;
    let first = f(0);
    for (const end of turn === null ? [span] : [turn, span]) {
        const last = f(end);
        if (first > 0 && last > 0) spans.push({ start, end });
        else if (first > 0)
            spans.push({ start, end: crossing(f, start, end, first, last) });
        else if (last > 0)
            spans.push({ start: crossing(f, start, end, first, last), end });
        start = end;
        first = last;
    }
    return spans;
};

/**
 * The parts of a leg, the time between two views, in which the satellite is sunlit and high
 * enough: `{ start, end, highestAt, highestSine }`. A leg is short enough for elevation and
 * light to turn once at most, and for cubics to follow SGP4 to a few hundred metres.
 */
export const visibleParts = (from, to) => {
    const span = to.time - from.time;
    const east = cubic(from.east, from.eastRate, to.east, to.eastRate, span);
    const north = cubic(from.north, from.northRate, to.north, to.northRate, span);
    const up = cubic(from.up, from.upRate, to.up, to.upRate, span);

    const sineAt = (t) => {
        const e = valueAt(east, t);
        const n = valueAt(north, t);
        const u = valueAt(up, t);
        return u / Math.sqrt(e * e + n * n + u * u);
    };
    // The sine's rate times the cube of the range, which keeps its sign and is nearly straight
    const climbAt = (t) => {
        const e = valueAt(east, t);
        const n = valueAt(north, t);
        return (
            rateAt(up, t) * (e * e + n * n) -
            valueAt(up, t) * (e * rateAt(east, t) + n * rateAt(north, t))
        );
    };
    const high = positiveSpans((t) => sineAt(t) - MIN_SINE, turnOf(climbAt, span), span);
    if (high.length === 0) return high;

    const light = cubic(from.light, from.lightRate, to.light, to.lightRate, span);
    const lit = positiveSpans(
        (t) => valueAt(light, t),
        turnOf((t) => rateAt(light, t), span),
        span
    );

    // Parts are cut at the turn, so each is highest at one of its ends
    return overlapSpans(high, lit).map(({ start, end }) => {
        const first = sineAt(start);
        const last = sineAt(end);
        return {
            start: from.time + start,
            end: from.time + end,
            highestAt: from.time + (first > last ? start : end),
            highestSine: Math.max(first, last)
        };
    });
};
