// A slow, plain scan with astronomy-engine alone, for the event searches to be checked against
import { AngleBetween, Equator, Horizon, Observer } from "astronomy-engine";

/** A body's geometric `{ altDeg, azDeg }` from a place, with its topocentric `vector`. */
export const sighting = (body, place, time) => {
    const [date, observer] = [new Date(time), new Observer(place.lat, place.lon, 0)];
    const { ra, dec, vec } = Equator(body, date, observer, true, true);
    const { altitude, azimuth } = Horizon(date, observer, ra, dec);
    return { altDeg: altitude, azDeg: azimuth, vector: vec };
};

export const separation = (a, b) => AngleBetween(a.vector, b.vector);

/** The times from `start` up to `end`, `stepMs` apart. */
export const scanTimes = (start, end, stepMs) =>
    Array.from(
        { length: Math.ceil((end - start) / stepMs) },
        (_, i) => start + i * stepMs
    );
