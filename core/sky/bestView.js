import maxBy from "lodash/maxBy.js";

/** A track's highest `{ time, altDeg, azDeg }` during `spans`, or null if it is never up in them. */
export const bestView = (track, spans) => {
    const highest = maxBy(
        spans.map(({ start, end }) => track.altitudes(start, end).highest),
        "value"
    );
    if (!highest || highest.value <= 0) return null;
    const time = Math.round(highest.time);
    return { time, ...track.positionAt(time) };
};

/** What it takes to see something of this magnitude under a dark sky. */
export const aidNeeded = (magnitude) => {
    if (magnitude < 5) return "eye";
    return magnitude < 7.5 ? "binoculars" : "telescope";
};
