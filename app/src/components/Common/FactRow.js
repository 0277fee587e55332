import { StyleSheet, View } from "react-native";

import { TOUCH_SIZE, space } from "@/theme";

import AppText from "./AppText";
import Term from "./Term";

/** A label on the left; its value, and perhaps a line of detail, on the right. */
const FactRow = ({ label, term, value, detail, testID }) => (
    <View style={styles.row} testID={testID}>
        <Term term={term} tone="muted" style={styles.label}>
            {label}
        </Term>
        <View style={styles.values}>
            <AppText variant="titleSmall" style={styles.right}>
                {value}
            </AppText>
            {Boolean(detail) && (
                <AppText variant="bodySmall" tone="muted" style={styles.right}>
                    {detail}
                </AppText>
            )}
        </View>
    </View>
);

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        minHeight: TOUCH_SIZE,
        gap: space.sm
    },
    label: { maxWidth: "60%" },
    values: { flex: 1 },
    right: { textAlign: "right" }
});

export default FactRow;
