export const BULLETIN_TYPES = {
    geomagnetic: { label: "Geomagnetic", icon: "aurora" },
    flare: { label: "Flare", icon: "white-balance-sunny" },
    radiation: { label: "Radiation", icon: "radioactive" },
    radio: { label: "Radio blackout", icon: "radio-tower" }
};
