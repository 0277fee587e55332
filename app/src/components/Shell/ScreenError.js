import { StyleSheet, View } from "react-native";

import Prompt from "@/components/Common/Prompt";
import { space } from "@/theme";

/** Takes the place of a screen that threw, so that the others keep working. */
const ScreenError = ({ title = "This screen ran into a problem", error, retry }) => (
    <View style={styles.centre}>
        <Prompt
            title={title}
            detail={error.message}
            action="Try again"
            onAction={retry}
        />
    </View>
);

const styles = StyleSheet.create({
    centre: { flex: 1, justifyContent: "center", padding: space.xl }
});

export default ScreenError;
