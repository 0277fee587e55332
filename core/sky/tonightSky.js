import { bestView } from "./bestView.js";
import {
    HORIZON_DEG,
    PLANETS,
    SUN_LEVELS,
    eveningDate,
    moonOver,
    nightSky,
    tonightAt
} from "./night.js";
import { overlapSpans, spanTotal } from "./spans.js";

// The other planets show as soon as civil twilight ends
const NEED_DARKNESS = ["Uranus", "Neptune"];

/** The spans of daylight, of each twilight and of full darkness, from lightest to darkest. */
const lightBands = ({ sunCurve }) => {
    const { horizon, civil, nautical, astronomical } = SUN_LEVELS;
    const between = (low, high) =>
        overlapSpans(sunCurve.above(low), sunCurve.below(high));
    return [
        { kind: "day", spans: sunCurve.above(horizon) },
        { kind: "civil", spans: between(civil, horizon) },
        { kind: "nautical", spans: between(nautical, civil) },
        { kind: "astronomical", spans: between(astronomical, nautical) },
        { kind: "dark", spans: sunCurve.below(astronomical) }
    ];
};

/** Whether a body is never up, or up from sunset to sunrise (with no sunset, noon to noon). */
const presence = (night, up) => {
    const sunDown = night.sunCurve.below(SUN_LEVELS.horizon);
    const hours = sunDown.length > 0 ? sunDown : [night];
    return {
        neverUp: up.length === 0,
        upAllNight: spanTotal(overlapSpans(up, hours)) === spanTotal(hours)
    };
};

/**
 * The Sky screen's night, which is the verdict's: `nightSky` with its `date`, its `bands` of
 * light and the planets as a list. A planet's `best` is its highest while the sky is dark
 * enough to see it, or null.
 */
export const tonightSky = (place, now) => {
    const night = tonightAt(place, now);
    const sky = nightSky(place, night.midnight);
    const bands = lightBands(night);
    const moon = moonOver(night);
    const afterDusk = night.sunCurve.below(SUN_LEVELS.civil);

    return {
        ...sky,
        date: eveningDate(place, night.start),
        bands,
        dark: night.dark,
        sun: { ...sky.sun, ...presence(night, bands[0].spans) },
        moon: { ...sky.moon, ...presence(night, moon.curve.above(moon.riseDeg)) },
        planets: PLANETS.map((name) => {
            const track = night.body(name);
            return {
                name,
                ...sky.planets[name.toLowerCase()],
                ...presence(night, track.altitudes().above(HORIZON_DEG)),
                best: bestView(
                    track,
                    NEED_DARKNESS.includes(name) ? night.dark : afterDusk
                )
            };
        })
    };
};
