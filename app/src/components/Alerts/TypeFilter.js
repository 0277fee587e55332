import { StyleSheet, View } from "react-native";

import ActionButton from "@/components/Common/ActionButton";
import { space } from "@/theme";

import { BULLETIN_TYPES } from "./bulletinTypes";

const OPTIONS = Object.entries({ all: { label: "All" }, ...BULLETIN_TYPES });

/** Buttons that wrap, since five names do not fit in one row of segments. */
const TypeFilter = ({ value, onChange }) => (
    <View style={styles.filter}>
        {OPTIONS.map(([type, { label }]) => (
            <ActionButton
                key={type}
                compact
                mode={type === value ? "contained" : "outlined"}
                accessibilityLabel={type === value ? `${label}, shown` : label}
                labelStyle={styles.label}
                onPress={() => onChange(type)}
            >
                {label}
            </ActionButton>
        ))}
    </View>
);

const styles = StyleSheet.create({
    filter: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    label: { marginHorizontal: space.lg }
});

export default TypeFilter;
