import { DAY, MINUTE, SOLAR_CHANNELS } from "@aurora/core";

import { stamp, ticks } from "../../wire.js";
import { paintView } from "./paint.js";

const SUVI_STEP_MS = 4 * MINUTE;
const LASCO_STEP_MS = 12 * MINUTE;

const suviUrl = (wave, time) => {
    const [start, end] = [time, time + SUVI_STEP_MS].map((at) =>
        stamp(at, "YYYYMMDDTHHmmss[Z]")
    );
    return `/images/animations/suvi/primary/${wave}/or_suvi-l2-ci${wave}_g19_s${start}_e${end}_v1-0-2.png`;
};

const lascoUrl = (camera, time) =>
    `/images/animations/lasco-${camera}/${stamp(time, "YYYYMMDD_HHmm")}_${camera}_512.jpg`;

const frameList = ({ list, coronagraph }) => {
    const view = list.split("-").at(-1);
    const [urlOf, stepMs] = coronagraph
        ? [lascoUrl, LASCO_STEP_MS]
        : [suviUrl, SUVI_STEP_MS];
    return ({ now }) =>
        ticks(now - DAY, now - 2 * stepMs, stepMs).map((time) => ({
            url: urlOf(view, time)
        }));
};

const image = ({ params, scenario }) => paintView(params.view, scenario.storm);

export default {
    ...Object.fromEntries(
        Object.values(SOLAR_CHANNELS).map((channel) => [
            `/products/animations/${channel.list}.json`,
            frameList(channel)
        ])
    ),
    "/images/animations/suvi/primary/:view/:frame": image,
    "/images/animations/lasco-:view/:frame": image
};
