import { StyleSheet, View } from "react-native";

import { space } from "@/theme";

import AppText from "./AppText";
import InfoButton from "./InfoButton";

/** A label with its info button beside it. Without a `term` it is just the label. */
const Term = ({ term, style, ...textProps }) => (
    <View style={[styles.term, style]}>
        <AppText {...textProps} style={term && styles.snug} />
        {term && <InfoButton term={term} />}
    </View>
);

const styles = StyleSheet.create({
    term: { flexDirection: "row", alignItems: "center", flexShrink: 1 },
    snug: { marginRight: -space.xs }
});

export default Term;
