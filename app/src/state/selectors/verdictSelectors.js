import { MAX_LOCATIONS, comingNights, feedId, tonightVerdict } from "@aurora/core";
import { createSelector, lruMemoize } from "@reduxjs/toolkit";

export const KP_FEEDS = ["kpObserved", "kpForecast", "kpMinute"];

/** The `[key, params]` feeds that these places' verdicts are made from. */
export const verdictFeeds = (places) =>
    places.length
        ? [
              ...KP_FEEDS.map((key) => [key]),
              ["ovation"],
              ...places.map((place) => ["clouds", place])
          ]
        : [];

/** Every KpReading that is cached: observed, forecast and the running estimate. */
export const selectKpReadings = createSelector(
    KP_FEEDS.map((key) => (state) => state.feeds[key]?.data),
    (...lists) => lists.flatMap((list) => list ?? [])
);

/** A selector of `(state, place, now)`, null until the cache is read, that remembers its answers. */
const fromVerdictInputs = (compute, maxSize) => {
    const remembered = lruMemoize(
        (place, now, kp, ovation, clouds) => compute({ place, now, kp, ovation, clouds }),
        { maxSize }
    );
    const isRead = (state, place) =>
        verdictFeeds([place]).every(([key, params]) => state.feeds[feedId(key, params)]);
    return (state, place, now) =>
        !isRead(state, place)
            ? null
            : remembered(
                  place,
                  now,
                  selectKpReadings(state),
                  state.feeds.ovation.data,
                  state.feeds[feedId("clouds", place)].data
              );
};

/** A place's verdict. Every screen reads it here, so no two can disagree. */
export const selectVerdict = fromVerdictInputs(tonightVerdict, 2 * MAX_LOCATIONS);

export const selectComingNights = fromVerdictInputs(comingNights, 2);
