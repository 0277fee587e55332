import { StyleSheet } from "react-native";
import { SegmentedButtons } from "react-native-paper";

import { space } from "@/theme";

/** Paper's segmented control at a thumb's height. `options` maps each value to its label. */
const Choices = ({ options, value, onChange, maxTextScale = 1.3 }) => (
    <SegmentedButtons
        value={value}
        onValueChange={onChange}
        buttons={Object.entries(options).map(([key, label]) => ({
            value: key,
            label,
            labelMaxFontSizeMultiplier: maxTextScale,
            labelStyle: [styles.label, key === value && styles.chosen],
            style: [styles.button, { flexGrow: label.length + 4 }]
        }))}
    />
);

const styles = StyleSheet.create({
    button: { minWidth: 0 },
    label: { marginVertical: 3, marginHorizontal: -space.md, maxWidth: "200%" },
    chosen: { textDecorationLine: "underline" }
});

export default Choices;
