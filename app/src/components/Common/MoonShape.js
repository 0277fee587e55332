import { Circle, G, Path } from "react-native-svg";

import { colors } from "@/theme";

/** The Moon in its phase, for use inside an Svg. From the south it appears mirrored. */
const MoonShape = ({ x, y, radius, illumination, waxing, southern }) => {
    const litSide = waxing === southern ? 0 : 1;
    const terminator = radius * Math.abs(1 - 2 * illumination);
    const bulge = illumination > 0.5 ? litSide : 1 - litSide;
    return (
        <G>
            <Circle cx={x} cy={y} r={radius} fill={colors.raised} />
            <Path
                fill={colors.moon}
                d={
                    `M${x} ${y - radius}A${radius} ${radius} 0 0 ${litSide} ${x} ${y + radius}` +
                    `A${terminator} ${radius} 0 0 ${bulge} ${x} ${y - radius}Z`
                }
            />
        </G>
    );
};

export default MoonShape;
