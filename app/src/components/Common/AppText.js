import { StyleSheet, Text } from "react-native";

import { colors, paperTheme } from "@/theme";

/** Text in one of Paper's type variants. `tone` is a key of the theme's colours. */
const AppText = ({ variant = "bodyMedium", tone = "text", style, ...props }) => (
    <Text style={[variants[variant], tones[tone], style]} {...props} />
);

const variants = StyleSheet.create(
    Object.fromEntries(
        Object.entries(paperTheme.fonts).map(([variant, font]) => [
            variant,
            { ...font, flexShrink: 1, minWidth: 0 }
        ])
    )
);

const tones = StyleSheet.create(
    Object.fromEntries(
        Object.entries(colors)
            .filter(([, color]) => typeof color === "string")
            .map(([tone, color]) => [tone, { color }])
    )
);

export default AppText;
