import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import IconAction from "@/components/Common/IconAction";
import { space } from "@/theme";

const HeaderActions = () => (
    <View style={styles.actions}>
        <IconAction
            icon="bell-outline"
            label="Alerts"
            onPress={() => router.push("/alerts")}
        />
        <IconAction
            icon="cog-outline"
            label="Settings"
            onPress={() => router.push("/settings")}
        />
    </View>
);

const styles = StyleSheet.create({
    actions: { flexDirection: "row", marginRight: space.sm }
});

export default HeaderActions;
