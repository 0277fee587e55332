import { DAY, HOUR } from "@aurora/core";
import range from "lodash/range";
import { G, Line } from "react-native-svg";

import useTimeFormat from "@/hooks/useTimeFormat";
import { colors } from "@/theme";

import ChartLabel from "./ChartLabel";

const STEP_HOURS = [1, 3, 6, 12];
const LABEL_ROOM = 42;
const HALF_LABEL = 10;

/** Round hours on the user's clock, as close as their labels allow, and at least each midnight. */
const hourTicks = (x, offsetMs) => {
    const [from, to] = x.domain();
    const hourWidth = x(from + HOUR) - x(from);
    const step = STEP_HOURS.find((hours) => hours * hourWidth >= LABEL_ROOM) ?? 24;
    const stepMs = step * HOUR;
    const first = Math.ceil((from + offsetMs(from)) / stepMs) * stepMs;
    return range(first, to + offsetMs(to) + 1, stepMs).map((onClock) => ({
        time: onClock - offsetMs(onClock - offsetMs(onClock)),
        isMidnight: onClock % DAY === 0
    }));
};

const TimeAxis = ({ x, y }) => {
    const format = useTimeFormat();
    const [bottom, top] = y.range();
    return hourTicks(x, format.offsetMs).map(({ time, isMidnight }, i) => (
        <G key={i}>
            <Line
                x1={x(time)}
                x2={x(time)}
                y1={isMidnight ? top : bottom}
                y2={bottom + 4}
                stroke={colors.line}
            />
            {x(time) + HALF_LABEL <= x.range()[1] && (
                <ChartLabel x={x(time)} y={bottom + 17} testID="time-tick">
                    {format.date(time, isMidnight ? "ddd" : "HH:mm")}
                </ChartLabel>
            )}
        </G>
    ));
};

export default TimeAxis;
