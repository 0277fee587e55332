// The square root of the Sun's GM, in AU and days
const GAUSS = 0.01720209895;

const MAX_STEPS = 60;

/** Stumpff's functions, which join the circular and hyperbolic ones smoothly at z = 0. */
const stumpff = (z) => {
    if (Math.abs(z) < 0.01) {
        return {
            c2: 1 / 2 - z * (1 / 24 - z * (1 / 720 - z / 40320)),
            c3: 1 / 6 - z * (1 / 120 - z * (1 / 5040 - z / 362880))
        };
    }
    const root = Math.sqrt(Math.abs(z));
    const cos = z > 0 ? Math.cos(root) : Math.cosh(root);
    const sin = z > 0 ? Math.sin(root) : Math.sinh(root);
    return { c2: (1 - cos) / z, c3: (root - sin) / (z * root) };
};

/**
 * Where a body is in its orbit's plane, `days` after perihelion: `{ x, y }` in AU, with x
 * towards perihelion. Kepler's equation in the universal variable holds for every `e`.
 */
export const inOrbitPlane = (q, e, days) => {
    const alpha = (1 - e) / q;
    const rootAlpha = Math.sqrt(Math.abs(alpha));
    let signed = GAUSS * days;
    if (e < 1) {
        const period = (2 * Math.PI) / rootAlpha ** 3;
        signed -= period * Math.round(signed / period);
    }
    const tau = Math.abs(signed);

    // Each of these is at or above the root. The equation is convex, so Newton's method
    // then closes in from above and cannot overshoot.
    let chi = Math.min(
        tau / q,
        e > 0 ? Math.cbrt((Math.PI ** 2 * tau) / e) : Infinity,
        e > 1 ? Math.asinh((tau * rootAlpha) / q) / rootAlpha : Math.PI / rootAlpha
    );
    for (let step = 0; step < MAX_STEPS; step++) {
        const { c2, c3 } = stumpff(alpha * chi * chi);
        const change = (q * chi + e * chi ** 3 * c3 - tau) / (q + e * chi * chi * c2);
        chi -= change;
        if (change <= 1e-9 * chi) break;
    }

    const z = alpha * chi * chi;
    const { c2, c3 } = stumpff(z);
    return {
        x: q - chi * chi * c2,
        y: Math.sign(signed) * Math.sqrt(q * (1 + e)) * chi * (1 - z * c3)
    };
};
