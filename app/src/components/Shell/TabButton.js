import { memo } from "react";
import { Platform, StyleSheet } from "react-native";

import AppIcon from "@/components/Common/AppIcon";
import AppText from "@/components/Common/AppText";
import Touchable from "@/components/Common/Touchable";
import { colors, space } from "@/theme";

// VoiceOver has no tab role, and would read plain text
const ROLE = Platform.OS === "ios" ? "button" : "tab";

const TabButton = ({ tab: { name, title, icon }, selected, navigate }) => (
    <Touchable
        role={ROLE}
        aria-label={title}
        aria-selected={selected}
        testID={`tab-${title.toLowerCase()}`}
        style={[styles.button, selected && styles.selected]}
        onPress={() => navigate(name, undefined, { merge: true })}
    >
        <AppIcon name={icon} size={24} color={selected ? colors.accent : colors.muted} />
        <AppText
            variant="labelSmall"
            tone={selected ? "accent" : "muted"}
            maxFontSizeMultiplier={1.3}
        >
            {title}
        </AppText>
    </Touchable>
);

const styles = StyleSheet.create({
    button: {
        flex: 1,
        alignItems: "center",
        paddingVertical: space.xs + 2,
        borderTopWidth: 2,
        borderTopColor: "transparent"
    },
    selected: { borderTopColor: colors.accent }
});

export default memo(TabButton);
