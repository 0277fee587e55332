import { G, Line } from "react-native-svg";

import { colors } from "@/theme";

import ChartLabel from "./ChartLabel";

const NowMarker = ({ x, y, now }) => {
    const [bottom, top] = y.range();
    return (
        <G testID="chart-now">
            <Line
                x1={x(now)}
                x2={x(now)}
                y1={top - 2}
                y2={bottom}
                stroke={colors.text}
                strokeDasharray="3 3"
            />
            <ChartLabel x={x(now)} y={top - 5} fill={colors.text}>
                Now
            </ChartLabel>
        </G>
    );
};

export default NowMarker;
