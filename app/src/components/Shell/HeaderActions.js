import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import AlertsBell from "@/components/Alerts/AlertsBell";
import IconAction from "@/components/Common/IconAction";
import { space } from "@/theme";

const HeaderActions = () => (
    <View style={styles.actions}>
        <AlertsBell />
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

export default memo(HeaderActions);
