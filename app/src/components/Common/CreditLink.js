import { openURL } from "expo-linking";
import { StyleSheet } from "react-native";

import { showToast } from "@/utils/toast";

import AppText from "./AppText";
import Touchable from "./Touchable";

const CreditLink = ({ url, children }) => (
    <Touchable
        role="link"
        style={styles.link}
        onPress={() => openURL(url).catch(() => showToast(`Could not open ${url}`))}
    >
        <AppText variant="bodySmall" tone="muted" style={styles.text}>
            {children}
        </AppText>
    </Touchable>
);

const styles = StyleSheet.create({
    link: { alignSelf: "flex-start" },
    text: { textDecorationLine: "underline" }
});

export default CreditLink;
