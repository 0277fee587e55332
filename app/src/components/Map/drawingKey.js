import uniqueId from "lodash/uniqueId";

const ids = new WeakMap();

const idOf = (geometry) => {
    if (!ids.has(geometry)) ids.set(geometry, uniqueId());
    return ids.get(geometry);
};

/** A text that changes whenever a map's view, its pin or the identity of a geometry does. */
export const drawingKey = ({ focus, pin, layers }) =>
    [
        [focus.lat, focus.lon, focus.radiusDeg, pin?.lat, pin?.lon],
        layers.map(({ geometry }) => idOf(geometry))
    ].join(":");
