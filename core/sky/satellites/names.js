const STATIONS = {
    25544: "International Space Station",
    48274: "Tiangong space station"
};
const HUBBLE = 20580;

// Revolutions a day at a height of 350 km, just under the lowest working shell
const LOW_STARLINK_MOTION = 15.73;

export const isStation = ({ noradId }) => noradId in STATIONS;

/** Whether this is a Starlink that has yet to climb, or is coming down. */
export const isLowStarlink = ({ name, meanMotion }) =>
    meanMotion > LOW_STARLINK_MOTION && name.startsWith("STARLINK");

/** A catalogue name in everyday words. */
export const satelliteName = ({ noradId, name }) => {
    if (noradId === HUBBLE) return "Hubble Space Telescope";
    return (
        STATIONS[noradId] ??
        (name || `Satellite ${noradId}`)
            .replace(/ R\/B.*/, " rocket stage")
            .replace(/^STARLINK-/, "Starlink ")
    );
};
