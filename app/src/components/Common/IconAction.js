import { StyleSheet } from "react-native";

import { colors } from "@/theme";

import AppIcon from "./AppIcon";
import Touchable from "./Touchable";

const IconAction = ({
    icon,
    label,
    size = 24,
    color = colors.text,
    children,
    ...props
}) => (
    <Touchable aria-label={label} style={styles.action} {...props}>
        <AppIcon name={icon} size={size} color={color} />
        {children}
    </Touchable>
);

const styles = StyleSheet.create({
    action: { alignItems: "center" }
});

export default IconAction;
