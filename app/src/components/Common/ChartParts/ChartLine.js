import { seriesPath } from "@aurora/core";
import { useMemo } from "react";
import { Path } from "react-native-svg";

const ChartLine = ({ x, y, line }) => {
    const path = useMemo(() => seriesPath(line, x, y), [line, x, y]);
    return (
        <Path
            testID="chart-line"
            d={path}
            fill="none"
            stroke={line.color}
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
        />
    );
};

export default ChartLine;
