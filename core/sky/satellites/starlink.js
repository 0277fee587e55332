import groupBy from "lodash/groupBy.js";
import minBy from "lodash/minBy.js";

import { HOUR, MINUTE } from "../../units.js";
import { isLowStarlink } from "./names.js";

// A week after launch, neighbours in a train are about a minute apart
const TRAIN_GAP_MS = 2 * MINUTE;
const SHORTEST_TRAIN = 5;

const KEPT_PER_HOUR = 5;

/**
 * Starlinks in batches: those of one launch, split into the low, which may form a train, and the rest.
 * The lowest come first, in steps of about 60 km, and the newest first within a step.
 */
export function* starlinkBatches(satellites) {
    const batches = [];
    for (const launch of Object.values(groupBy(satellites, "launch"))) {
        yield;
        batches.push(...Object.values(groupBy(launch, isLowStarlink)));
    }
    return batches
        .map((members) => ({
            members,
            depth: Math.floor(members[members.length >> 1].meanMotion * 5),
            launch: members[0].launch
        }))
        .sort((a, b) => b.depth - a.depth || (a.launch < b.launch ? 1 : -1))
        .map((batch) => batch.members);
}

/**
 * A low batch's passes, with each close file of them as one: its brightest pass, with `train`
 * giving their `count` and the times at which the first appears and the last is gone.
 */
export const groupTrains = (passes) => {
    const files = [];
    for (const pass of [...passes].sort((a, b) => a.max.time - b.max.time)) {
        const file = files[files.length - 1];
        if (file && pass.max.time - file[file.length - 1].max.time <= TRAIN_GAP_MS) {
            file.push(pass);
        } else {
            files.push([pass]);
        }
    }
    return files.flatMap((file) =>
        file.length < SHORTEST_TRAIN
            ? file
            : {
                  ...minBy(file, "magnitude"),
                  name: "Starlink train",
                  train: {
                      count: file.length,
                      start: Math.min(...file.map((pass) => pass.start.time)),
                      end: Math.max(...file.map((pass) => pass.end.time))
                  }
              }
    );
};

const byMerit = (a, b) =>
    Boolean(b.train) - Boolean(a.train) || a.magnitude - b.magnitude;

/**
 * Keeps the best few of the tens of thousands of passes for each hour, so that some are left
 * whenever one looks: trains first, then the brightest. `add` says whether it kept the pass.
 */
export const createShortlist = () => {
    const hours = new Map();
    return {
        add: (pass) => {
            const hour = Math.floor(pass.max.time / HOUR);
            const kept = hours.get(hour) ?? [];
            const weakest = kept[KEPT_PER_HOUR - 1];
            if (weakest && byMerit(pass, weakest) >= 0) return false;
            hours.set(hour, [...kept, pass].sort(byMerit).slice(0, KEPT_PER_HOUR));
            return true;
        },
        passes: () => [...hours.values()].flat()
    };
};
