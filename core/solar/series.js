import sortedIndexBy from "lodash/sortedIndexBy.js";
import sortedLastIndexBy from "lodash/sortedLastIndexBy.js";

/** The points whose `time` is from `from` to `to`. They must be oldest first. */
export const pointsBetween = (points, from, to) =>
    points.slice(
        sortedIndexBy(points, { time: from }, "time"),
        sortedLastIndexBy(points, { time: to }, "time")
    );

/** The `[lowest, highest]` of a field, or null if it has no values. */
export const extentOf = (points, field) => {
    let low = Infinity;
    let high = -Infinity;
    for (let i = 0; i < points.length; i++) {
        const value = points[i][field];
        if (value === null) continue;
        if (value < low) low = value;
        if (value > high) high = value;
    }
    return low <= high ? [low, high] : null;
};

/**
 * Thins a series to the lowest and highest point of each `stepMs`, so that no peak is lost.
 * Gives runs of points: a new one starts wherever values are missing for over `gapMs`.
 */
export const thinSeries = (points, field, { stepMs, gapMs }) => {
    const runs = [];
    let run, low, high;
    let stepEnd = -Infinity;
    let previous = -Infinity;

    const closeStep = () => {
        if (low === high) run.push(low);
        else if (low.time < high.time) run.push(low, high);
        else run.push(high, low);
    };

    for (let i = 0; i < points.length; i++) {
        const point = points[i];
        const value = point[field];
        if (value === null) continue;
        const afterGap = point.time - previous > gapMs;
        if (afterGap || point.time >= stepEnd) {
            if (run) closeStep();
            if (afterGap) runs.push((run = []));
            low = high = point;
            stepEnd = point.time - (point.time % stepMs) + stepMs;
        } else if (value < low[field]) low = point;
        else if (value > high[field]) high = point;
        previous = point.time;
    }
    if (run) closeStep();
    return runs;
};

/**
 * The SVG path of a series on the d3 scales `x` and `y`, thinned to the width of a pixel.
 * A lone reading is a segment of no length, which a round line cap shows as a dot.
 */
export const seriesPath = ({ points, field, gapMs }, x, y) => {
    const stepMs = Math.ceil(x.invert(1) - x.invert(0));
    const place = (point) => `${x(point.time).toFixed(1)},${y(point[field]).toFixed(1)}`;
    return thinSeries(points, field, { stepMs, gapMs })
        .map((run) => `M${run.map(place).join("L")}${run.length === 1 ? "h0" : ""}`)
        .join("");
};
