import { SECOND } from "../units.js";

const PRECISION_MS = SECOND / 4;
const MAX_STEPS = 60;

/**
 * The time at which `f` passes `level` between two `{ time, value }` points that lie on
 * opposite sides of it (false position, Illinois variant).
 */
export const findCrossing = (f, level, from, to, precisionMs = PRECISION_MS) => {
    let [t0, y0, t1, y1] = [from.time, from.value - level, to.time, to.value - level];
    for (let step = 0; step < MAX_STEPS && Math.abs(t1 - t0) > precisionMs; step++) {
        const t = t1 - (y1 * (t1 - t0)) / (y1 - y0);
        const y = f(t) - level;
        if (y === 0) return Math.round(t);
        if (y * y1 < 0) {
            t0 = t1;
            y0 = y1;
        } else {
            y0 /= 2;
        }
        t1 = t;
        y1 = y;
    }
    return Math.round(t1);
};

/**
 * The peak or trough of `f` near `middle`, a point that is higher or lower than its two
 * neighbours `stepMs` away. Each round fits a parabola and narrows the step fourfold.
 */
const findTurn = (f, before, middle, after, stepMs, rounds = 2) => {
    let [time, y0, y1, y2] = [middle.time, before.value, middle.value, after.value];
    for (let round = 1, step = stepMs; ; round++) {
        const bend = y0 - 2 * y1 + y2;
        if (bend !== 0) time += step * Math.max(-1, Math.min(1, (y0 - y2) / (2 * bend)));
        y1 = f(time);
        if (round === rounds) return { time, value: y1 };
        step /= 4;
        y0 = f(time - step);
        y2 = f(time + step);
    }
};

/**
 * Samples a smooth function of time once, so that any number of levels can be searched.
 * Peaks and troughs are added to the samples, which is what catches a graze between two
 * of them. `stepMs` must be under half the time from one turn of `f` to the next, and `f`
 * is read one step beyond each end.
 */
export const sampleCurve = (f, start, end, stepMs) => {
    const count = Math.max(1, Math.ceil((end - start) / stepMs));
    const step = (end - start) / count;
    const samples = [];
    for (let i = -1; i <= count + 1; i++) {
        const time = start + i * step;
        samples.push({ time, value: f(time) });
    }

    const points = samples.slice(1, -1);
    for (let i = 1; i <= count + 1; i++) {
        const before = samples[i - 1];
        const middle = samples[i];
        const after = samples[i + 1];
        if ((middle.value - before.value) * (after.value - middle.value) > 0) continue;
        const turn = findTurn(f, before, middle, after, step);
        if (turn.time > start && turn.time < end) points.push(turn);
    }
    points.sort((a, b) => a.time - b.time);

    /** Every `{ time, rising }` at which the curve passes `level`, in order. */
    const crossings = (level) => {
        const found = [];
        for (let i = 1; i < points.length; i++) {
            const rising = points[i].value > level;
            if (rising === points[i - 1].value > level) continue;
            found.push({
                time: findCrossing(f, level, points[i - 1], points[i]),
                rising
            });
        }
        return found;
    };

    const spans = (level, above) => {
        const edges = crossings(level).map((crossing) => crossing.time);
        if (points[0].value > level === above) edges.unshift(start);
        if (edges.length % 2) edges.push(end);
        const found = [];
        for (let i = 0; i < edges.length; i += 2) {
            found.push({ start: edges[i], end: edges[i + 1] });
        }
        return found;
    };

    return {
        crossings,
        lowest: points.reduce((a, b) => (b.value < a.value ? b : a)),
        highest: points.reduce((a, b) => (b.value > a.value ? b : a)),
        /** The `{ start, end }` spans spent above `level`. */
        above: (level) => spans(level, true),
        /** The `{ start, end }` spans spent at or below `level`. */
        below: (level) => spans(level, false)
    };
};
