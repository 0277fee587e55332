import { StyleSheet, View } from "react-native";

import AppText from "@/components/Common/AppText";
import { space } from "@/theme";

const OddsRow = ({ name, cells, isHeader = false }) => (
    <View style={styles.row} accessible>
        <AppText tone="muted" style={styles.name} maxFontSizeMultiplier={1.4}>
            {name}
        </AppText>
        {cells.map((cell, day) => (
            <AppText
                key={day}
                variant={isHeader ? "bodyMedium" : "titleSmall"}
                tone={isHeader ? "muted" : "text"}
                style={styles.cell}
                maxFontSizeMultiplier={1.4}
            >
                {cell}
            </AppText>
        ))}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", paddingBottom: space.sm },
    name: { flex: 3 },
    cell: { flex: 2, textAlign: "right" }
});

export default OddsRow;
