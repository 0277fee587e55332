import { Pressable, StyleSheet } from "react-native";

import { TOUCH_SIZE } from "@/theme";

/** Anything that can be tapped: at least 44 points each way, and dimmed while pressed. */
const Touchable = ({ style, role = "button", ...props }) => (
    <Pressable
        role={role}
        style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
        {...props}
    />
);

const styles = StyleSheet.create({
    target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: "center" },
    pressed: { opacity: 0.55 }
});

export default Touchable;
