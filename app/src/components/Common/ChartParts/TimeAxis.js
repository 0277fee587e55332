import { HOUR } from "@aurora/core";
import { scaleTime, scaleUtc } from "d3-scale";
import { G, Line } from "react-native-svg";

import useTimeFormat from "@/hooks/useTimeFormat";
import { colors } from "@/theme";

import ChartLabel from "./ChartLabel";

// The steps that d3 has ticks for
const STEP_HOURS = [1, 3, 6, 12];
const LABEL_ROOM = 42;
const HALF_LABEL = 10;

/** Round hours on the user's clock, as close as their labels allow, and at least each midnight. */
const hourTicks = (x, isUtc) => {
    const [from, to] = x.domain();
    const hourWidth = x(from + HOUR) - x(from);
    const step = STEP_HOURS.find((hours) => hours * hourWidth >= LABEL_ROOM) ?? 24;
    return (isUtc ? scaleUtc : scaleTime)()
        .domain([from, to])
        .ticks((to - from) / HOUR / step)
        .map((date) => ({
            time: date.getTime(),
            hour: isUtc ? date.getUTCHours() : date.getHours()
        }))
        .filter(({ hour }) => hour % step === 0);
};

const TimeAxis = ({ x, y }) => {
    const format = useTimeFormat();
    const [bottom, top] = y.range();
    return hourTicks(x, format.isUtc).map(({ time, hour }) => (
        <G key={time}>
            <Line
                x1={x(time)}
                x2={x(time)}
                y1={hour === 0 ? top : bottom}
                y2={bottom + 4}
                stroke={colors.line}
            />
            {x(time) + HALF_LABEL <= x.range()[1] && (
                <ChartLabel x={x(time)} y={bottom + 17} testID="time-tick">
                    {format.date(time, hour === 0 ? "ddd" : "HH:mm")}
                </ChartLabel>
            )}
        </G>
    ));
};

export default TimeAxis;
