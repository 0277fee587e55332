import {
    BufferGeometry,
    Group,
    Line,
    LineBasicMaterial,
    MathUtils,
    Mesh,
    MeshBasicMaterial,
    SphereGeometry,
    Vector3
} from "three";

const { degToRad } = MathUtils;
const UP = new Vector3(0, 1, 0);

/** The point at 1 AU that is `polar` radians from straight up, turned `around` that axis. */
export const onSphere = (polar, around) =>
    new Vector3().setFromSphericalCoords(1, polar, around);

export const lineThrough = (points, color, opacity) =>
    new Line(
        new BufferGeometry().setFromPoints(points),
        new LineBasicMaterial({ color, opacity })
    );

const spread = (count, last) =>
    Array.from({ length: count + 1 }, (_, i) => (last * i) / count);

export const ring = (polar, color, opacity) =>
    lineThrough(
        spread(48, 2 * Math.PI).map((around) => onSphere(polar, around)),
        color,
        opacity
    );

// The renderer draws only faces that look at the camera, so a mirrored copy shows the inside
const surface = (from, to, color, opacity) =>
    [1, -1].map((mirror) => {
        const rows = Math.ceil((to - from) / degToRad(8));
        const geometry = new SphereGeometry(1, 48, rows, 0, 2 * Math.PI, from, to - from);
        const mesh = new Mesh(geometry, new MeshBasicMaterial({ color, opacity }));
        mesh.scale.x = mirror;
        mesh.renderOrder = mirror;
        return mesh;
    });

/**
 * A CME's front at 1 AU: a cap of a sphere about the Sun, on its cone. With no known cone it is
 * a faint whole sphere. Earth lies along +x, north is +y, and west is anticlockwise from above.
 */
export const createShell = ({ cone, flankDeg, colors }) => {
    const shell = new Group();
    if (!cone) return shell.add(...surface(0, Math.PI, colors.cme, 0.07));

    const edge = degToRad(cone.halfAngleDeg);
    shell.add(...surface(0, edge, colors.cme, 0.38));
    shell.add(ring(edge, colors.cme, 1), ring(edge / 2, colors.cme, 0.4));
    for (const around of spread(8, 2 * Math.PI).slice(1)) {
        const rib = spread(8, edge).map((polar) => onSphere(polar, around));
        shell.add(lineThrough([...rib, new Vector3()], colors.cme, 0.3));
    }
    if (flankDeg) {
        const flank = degToRad(flankDeg);
        shell.add(
            ...surface(edge, flank, colors.cme, 0.12),
            ring(flank, colors.cme, 0.4)
        );
    }
    const axis = onSphere(degToRad(90 - cone.lat), degToRad(90 + cone.lon));
    shell.quaternion.setFromUnitVectors(UP, axis);
    return shell;
};
