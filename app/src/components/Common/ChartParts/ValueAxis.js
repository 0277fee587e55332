import { G, Line } from "react-native-svg";

import { colors } from "@/theme";

import ChartLabel from "./ChartLabel";

const roundTicks = (y) => {
    const write = y.tickFormat(4);
    return y.ticks(4).map((value) => ({ value, label: write(value) }));
};

const ValueAxis = ({ x, y, ticks = roundTicks(y) }) => {
    const [left, right] = x.range();
    return ticks.map(({ value, label, labelAt = value }) => (
        <G key={value}>
            <Line
                x1={left}
                x2={right}
                y1={y(value)}
                y2={y(value)}
                stroke={value === 0 ? colors.outline : colors.line}
            />
            <ChartLabel x={left - 6} y={y(labelAt) + 4} textAnchor="end">
                {label}
            </ChartLabel>
        </G>
    ));
};

export default ValueAxis;
