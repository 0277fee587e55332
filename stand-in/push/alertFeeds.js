import { FEEDS, MINUTE } from "@aurora/core";

import { stamp, zulu } from "../wire.js";

/**
 * Replies by path, for a stand-in's `bodies`, in which Kp is exactly `sky.kp` and the one flare
 * is `sky.flare`: `{ start, className }`, still running. Both are read at each request.
 */
export const alertBodies = (sky) => ({
    [FEEDS.kpMinute.path()]: ({ now }) => [
        { time_tag: stamp(now - MINUTE), estimated_kp: sky.kp }
    ],
    [FEEDS.flares.path()]: () => [],
    [FEEDS.flareLatest.path()]: ({ now }) =>
        sky.flare
            ? [
                  {
                      time_tag: zulu(now),
                      begin_time: zulu(sky.flare.start),
                      begin_class: "C1.0",
                      current_class: sky.flare.className,
                      max_time: "Unk",
                      max_class: null,
                      max_xrlong: null,
                      end_time: "Unk",
                      end_class: null
                  }
              ]
            : []
});
