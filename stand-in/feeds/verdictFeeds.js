import { DAY, HOUR, KP_PERIOD_MS, MINUTE, auroraFromKp, stormLevel } from "@aurora/core";

import { stamp, ticks, wander, zulu } from "../wire.js";

const inThirds = (kp) =>
    Number((Math.round(Math.max(0, Math.min(9, kp)) * 3) / 3).toFixed(2));

/** The Kp of the period that starts at `time`: the scenario's now, and calmer days away. */
export const periodKp = (time, { now, scenario }) => {
    const periodsAway = Math.abs(time / KP_PERIOD_MS - Math.floor(now / KP_PERIOD_MS));
    const background = Math.min(scenario.kp, 2 + wander(time, DAY));
    const share = Math.exp(-((periodsAway / 9) ** 2));
    return inThirds(background + (scenario.kp - background) * share);
};

const midnight = (now) => now - (now % DAY);

const kpObserved = (context) =>
    ticks(midnight(context.now) - 7 * DAY, context.now - KP_PERIOD_MS, KP_PERIOD_MS).map(
        (time) => ({
            time_tag: stamp(time),
            Kp: periodKp(time, context),
            a_running: Math.round(2 * 1.85 ** periodKp(time, context)),
            station_count: 8
        })
    );

const kpForecast = (context) => {
    const today = midnight(context.now);
    return ticks(today - 7 * DAY, today + 3 * DAY, KP_PERIOD_MS).map((time) => {
        const kp = periodKp(time, context);
        const ahead = time < today + DAY ? "estimated" : "predicted";
        return {
            time_tag: stamp(time),
            kp,
            observed: time + KP_PERIOD_MS <= context.now ? "observed" : ahead,
            noaa_scale: stormLevel(kp) ? `G${stormLevel(kp)}` : null
        };
    });
};

// Like the real estimate, this falls to 0 as each period opens and climbs back
const kpMinute = (context) =>
    ticks(context.now - 358 * MINUTE, context.now - MINUTE, MINUTE).map((time) => {
        const intoPeriod = time % KP_PERIOD_MS;
        const kp = inThirds(
            periodKp(time - intoPeriod, context) * Math.min(1, intoPeriod / (30 * MINUTE))
        );
        const whole = Math.round(kp);
        return {
            time_tag: stamp(time),
            kp_index: whole,
            estimated_kp: kp,
            kp: `${whole}${"MZP"[Math.sign(kp - whole) + 1]}`
        };
    });

const ovation = ({ now, scenario }) => {
    const observedAt = now - (now % (5 * MINUTE)) - 5 * MINUTE;
    const forecastAt = observedAt + HOUR;
    const cells = [];
    for (let lon = 0; lon < 360; lon++) {
        for (let lat = -90; lat <= 90; lat++) {
            // The curve includes aurora seen from afar, and a cell only what is overhead
            const { percent, marginDeg } = auroraFromKp(
                { lat, lon },
                forecastAt,
                scenario.kp
            );
            const overhead = Math.round(percent / (1 + Math.exp(1 - marginDeg)));
            const falseBand = lat >= -2 && lat <= 0 ? 1 + (lon % 5) : 0;
            cells.push(`[${lon}, ${lat}, ${overhead + falseBand}]`);
        }
    }
    return (
        `{"Observation Time": "${zulu(observedAt)}", "Forecast Time": "${zulu(forecastAt)}", ` +
        `"Data Format": "[Longitude, Latitude, Aurora]", "coordinates": [${cells.join(", ")}], ` +
        `"type": "MultiPoint"}`
    );
};

const cloudPoint = (latitude, longitude, { now, scenario, query }) => {
    const times = query.forecast_hours
        ? ticks(now, now + (query.forecast_hours - 1) * HOUR, HOUR)
        : ticks(
              midnight(now),
              midnight(now) + (query.forecast_days ?? 7) * DAY - HOUR,
              HOUR
          );
    const total = times.map((time) => {
        const drift = wander(time, 2 * DAY, latitude / 3 + longitude / 7);
        const later = Math.max(0, (time - now) / DAY - 0.8) * 40 * (1 + drift);
        return Math.round(
            Math.min(100, scenario.cloudPct + 10 * Math.max(0, drift) + later)
        );
    });
    const hourly = {
        time: times.map((time) =>
            query.timeformat === "unixtime"
                ? time / 1000
                : stamp(time, "YYYY-MM-DDTHH:mm")
        )
    };
    for (const field of String(query.hourly).split(",")) {
        hourly[field] =
            field === "cloud_cover" ? total : total.map((pct) => Math.round(pct / 2));
    }
    return {
        latitude,
        longitude,
        utc_offset_seconds: 0,
        timezone: "GMT",
        elevation: 0,
        hourly
    };
};

const clouds = (context) => {
    const [lats, lons] = ["latitude", "longitude"].map((name) =>
        String(context.query[name]).split(",").map(Number)
    );
    const valid =
        lats.length === lons.length &&
        lats.length <= 1000 &&
        lats.every((lat, i) => Math.abs(lat) <= 90 && Math.abs(lons[i]) <= 180);
    if (!valid) {
        context.response.status(400);
        return { error: true, reason: "Latitude or longitude is out of range." };
    }
    const points = lats.map((lat, i) => ({
        ...cloudPoint(lat, lons[i], context),
        ...(i > 0 && { location_id: i })
    }));
    return points.length === 1 ? points[0] : points;
};

export default {
    "/products/noaa-planetary-k-index.json": kpObserved,
    "/products/noaa-planetary-k-index-forecast.json": kpForecast,
    "/json/planetary_k_index_1m.json": kpMinute,
    "/json/ovation_aurora_latest.json": ovation,
    "/v1/forecast": clouds
};
