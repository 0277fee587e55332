import { StyleSheet, View } from "react-native";

import { RADIUS, TOUCH_SIZE, colors, space } from "@/theme";

import ActionButton from "./ActionButton";
import AppIcon from "./AppIcon";
import AppText from "./AppText";

/** A warning banner, with perhaps one action. */
const Notice = ({
    icon = "alert-outline",
    title,
    detail,
    action,
    onAction,
    busy,
    testID
}) => (
    <View style={styles.notice} testID={testID} aria-live="polite">
        <AppIcon name={icon} color={colors.warning} />
        <View style={styles.text}>
            <AppText variant="titleSmall" tone="warning">
                {title}
            </AppText>
            {Boolean(detail) && <AppText variant="bodySmall">{detail}</AppText>}
        </View>
        {Boolean(action) && (
            <ActionButton
                mode="text"
                compact
                textColor={colors.warning}
                disabled={busy}
                onPress={onAction}
            >
                {action}
            </ActionButton>
        )}
    </View>
);

const styles = StyleSheet.create({
    notice: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        minHeight: TOUCH_SIZE,
        paddingHorizontal: space.md,
        borderRadius: RADIUS,
        backgroundColor: colors.warningWash
    },
    text: { flex: 1, paddingVertical: space.sm }
});

export default Notice;
