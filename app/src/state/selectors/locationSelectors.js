/** The active Location, or null before one is saved. */
export const selectActivePlace = (state) =>
    state.locations.find((place) => place.isActive) ?? null;
