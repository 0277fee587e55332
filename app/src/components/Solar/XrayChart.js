import {
    FLARE_LETTERS,
    HOUR,
    MINUTE,
    extentOf,
    flareClassOf,
    flareFlux,
    flareName
} from "@aurora/core";
import { memo } from "react";

import Chart from "@/components/Common/Chart";
import FactRow from "@/components/Common/FactRow";
import useTimeFormat from "@/hooks/useTimeFormat";
import { colors } from "@/theme";

const GAP_MS = 5 * MINUTE;
const SPAN_MS = 6 * HOUR;

// A line at each class's floor, with its letter in the middle of the band above
const BANDS = [
    ...FLARE_LETTERS.map((letter) => ({
        value: flareFlux(letter, 1),
        label: letter,
        labelAt: flareFlux(letter, Math.sqrt(10))
    })),
    { value: flareFlux("X", 10), label: "" }
];

const className = (fluxWm2) => flareName(flareClassOf(fluxWm2));

/** The six hours up to the latest reading, so that a cached copy still has a chart. */
const XrayChart = ({ points, now }) => {
    const format = useTimeFormat();
    const latest = points.at(-1);
    const from = latest.time - SPAN_MS;
    const shown = points.filter((point) => point.time >= from);
    const [, highest] = extentOf(shown, "fluxWm2");
    const domain = [BANDS[0].value, Math.max(BANDS.at(-1).value, highest)];

    return (
        <>
            <FactRow
                label="Class"
                term="flare-class"
                value={className(latest.fluxWm2)}
                detail={`at ${format.when(latest.time, now)}`}
            />
            <Chart
                label={`X-ray flux over six hours, at most ${className(highest)}`}
                unit={`6 hours, highest ${className(highest)}`}
                from={from}
                to={latest.time}
                axis={{ domain, log: true, ticks: BANDS }}
                line={{
                    points: shown,
                    field: "fluxWm2",
                    color: colors.warning,
                    gapMs: GAP_MS
                }}
                height={170}
            />
        </>
    );
};

export default memo(XrayChart);
