import { Text } from "react-native-svg";

import { colors, fonts } from "@/theme";

const ChartLabel = (props) => (
    <Text
        fill={colors.muted}
        fontFamily={fonts.regular}
        fontSize={11}
        textAnchor="middle"
        {...props}
    />
);

export default ChartLabel;
