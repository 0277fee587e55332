import { StyleSheet, View } from "react-native";

import { space } from "@/theme";

import ActionButton from "./ActionButton";
import AppText from "./AppText";

/** Explains why there is nothing to show, and offers the next step. */
const Prompt = ({ title, detail, action, onAction }) => (
    <View style={styles.prompt}>
        <AppText variant="headlineSmall" role="heading" aria-level={2}>
            {title}
        </AppText>
        <AppText variant="bodyLarge" tone="muted">
            {detail}
        </AppText>
        <ActionButton onPress={onAction}>{action}</ActionButton>
    </View>
);

const styles = StyleSheet.create({
    prompt: { gap: space.md, paddingVertical: space.lg }
});

export default Prompt;
