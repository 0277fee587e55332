import { StyleSheet } from "react-native";
import { Button } from "react-native-paper";

import { TOUCH_SIZE } from "@/theme";

/** Paper's button at a thumb's height. Its name is its text, without the icon's glyph. */
const ActionButton = ({ mode = "contained", children, ...props }) => (
    <Button
        mode={mode}
        contentStyle={styles.content}
        accessibilityLabel={children}
        maxFontSizeMultiplier={1.6}
        {...props}
    >
        {children}
    </Button>
);

const styles = StyleSheet.create({
    content: { minHeight: TOUCH_SIZE }
});

export default ActionButton;
