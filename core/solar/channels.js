/** The views of the Sun, by the key of their feed. `list` names SWPC's list of frames. */
export const SOLAR_CHANNELS = {
    suvi195: { title: "SUVI 195", list: "suvi-primary-195", coronagraph: false },
    suvi171: { title: "SUVI 171", list: "suvi-primary-171", coronagraph: false },
    suvi304: { title: "SUVI 304", list: "suvi-primary-304", coronagraph: false },
    lascoC2: { title: "LASCO C2", list: "lasco-c2", coronagraph: true },
    lascoC3: { title: "LASCO C3", list: "lasco-c3", coronagraph: true }
};
