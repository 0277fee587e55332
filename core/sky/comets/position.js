import { C_AUDAY, HelioVector } from "astronomy-engine";

import { DAY, RAD, wrap360 } from "../../units.js";
import { inOrbitPlane } from "./kepler.js";

const OBLIQUITY_J2000 = 23.4392911 * RAD;
const COS_TILT = Math.cos(OBLIQUITY_J2000);
const SIN_TILT = Math.sin(OBLIQUITY_J2000);

// The Earth costs more than a comet, and a whole list is placed at one instant
let lastEarth = { time: null };
const earthAt = (time) => {
    if (lastEarth.time !== time) {
        lastEarth = { time, vector: HelioVector("Earth", new Date(time)) };
    }
    return lastEarth.vector;
};

/** From the Earth's centre at `time` to where the comet was `lightDays` before. */
const fromEarth = (comet, time, lightDays) => {
    const days = (time - comet.perihelionTime) / DAY - lightDays;
    const { x, y } = inOrbitPlane(comet.q, comet.e, days);
    const rAu = Math.hypot(x, y);
    const fromNode = Math.atan2(y, x) + comet.peri * RAD;
    const along = rAu * Math.cos(fromNode);
    const across = rAu * Math.sin(fromNode);
    const flat = across * Math.cos(comet.i * RAD);
    const cosNode = Math.cos(comet.node * RAD);
    const sinNode = Math.sin(comet.node * RAD);
    const eclipticY = along * sinNode + flat * cosNode;
    const eclipticZ = across * Math.sin(comet.i * RAD);
    const earth = earthAt(time);
    return {
        x: along * cosNode - flat * sinNode - earth.x,
        y: eclipticY * COS_TILT - eclipticZ * SIN_TILT - earth.y,
        z: eclipticY * SIN_TILT + eclipticZ * COS_TILT - earth.z,
        rAu
    };
};

/** The geocentric J2000 vector in AU, allowing for light time, with `rAu` from the Sun. */
export const cometVector = (comet, time) => {
    const { x, y, z } = fromEarth(comet, time, 0);
    return fromEarth(comet, time, Math.hypot(x, y, z) / C_AUDAY);
};

/** A comet's astrometric J2000 place by two-body motion, its distances and its magnitude. */
export const cometPosition = (comet, time) => {
    const { x, y, z, rAu } = cometVector(comet, time);
    const deltaAu = Math.hypot(x, y, z);
    return {
        raDeg: wrap360(Math.atan2(y, x) / RAD),
        decDeg: Math.asin(z / deltaAu) / RAD,
        mag: comet.H + 5 * Math.log10(deltaAu) + 2.5 * comet.G * Math.log10(rAu),
        rAu,
        deltaAu
    };
};
