import { StyleSheet, View } from "react-native";

import Term from "@/components/Common/Term";

/** The info buttons for a list's figures. `altitude` is the list's word for height. */
const SkyTerms = ({ altitude }) => (
    <View style={styles.terms}>
        <Term term="altitude" variant="bodySmall" tone="muted">
            {altitude}
        </Term>
        <Term term="magnitude" variant="bodySmall" tone="muted">
            Mag: lower is brighter
        </Term>
    </View>
);

const styles = StyleSheet.create({
    terms: { flexDirection: "row", flexWrap: "wrap" }
});

export default SkyTerms;
