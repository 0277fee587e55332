import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo } from "react";

import { colors } from "@/theme";

/** A decorative icon, hidden from screen readers. */
const AppIcon = ({ name, size = 20, color = colors.muted }) => (
    <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />
);

export default memo(AppIcon);
