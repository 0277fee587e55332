import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { colors } from "@/theme";

/** Paper's text, at body size unless told otherwise. `tone` is a key of the theme's colours. */
const AppText = ({ variant = "bodyMedium", tone = "text", style, ...props }) => (
    <Text
        variant={variant}
        style={[styles.text, { color: colors[tone] }, style]}
        {...props}
    />
);

const styles = StyleSheet.create({
    text: { flexShrink: 1 }
});

export default AppText;
