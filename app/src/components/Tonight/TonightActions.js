import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import ActionButton from "@/components/Common/ActionButton";
import { space } from "@/theme";

const TonightActions = () => (
    <View style={styles.row}>
        <ActionButton
            mode="outlined"
            icon="camera-outline"
            style={styles.button}
            onPress={() => router.push("/photo")}
        >
            Photo tips
        </ActionButton>
        <ActionButton
            mode="outlined"
            icon="share-variant-outline"
            style={styles.button}
            onPress={() => router.push("/share")}
        >
            Share
        </ActionButton>
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
    button: { flexGrow: 1 }
});

export default TonightActions;
