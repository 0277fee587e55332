import { ActivityIndicator, StyleSheet, View } from "react-native";

import { TOUCH_SIZE, colors, space } from "@/theme";

import AppText from "./AppText";

/** A quiet line where content would be, with a spinner while it is `busy`. */
const Placeholder = ({ busy = false, children }) => (
    <View style={styles.row}>
        {busy && <ActivityIndicator color={colors.accent} aria-label="Working" />}
        <AppText tone="muted">{children}</AppText>
    </View>
);

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        minHeight: TOUCH_SIZE
    }
});

export default Placeholder;
