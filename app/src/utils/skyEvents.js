import { bortleOf } from "@aurora/core";

import { passHref } from "./passLink";

/** All that a place adds to a search for sky events, as part of its key. */
export const placeKey = (place) =>
    [place.lat, place.lon, place.elevationM, place.zone, bortleOf(place)].join();

const TABS = { aurora: "/aurora", planet: "/sky", comet: "/sky" };

/** The route that tells more about an event of any kind. */
export const eventHref = ({ kind, id, pass }) =>
    kind === "pass" ? passHref(pass) : (TABS[kind] ?? `/${kind}/${id}`);
