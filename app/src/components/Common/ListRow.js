import { StyleSheet, View } from "react-native";

import useLargeText from "@/hooks/useLargeText";
import { TOUCH_SIZE, space } from "@/theme";

import AppIcon from "./AppIcon";
import AppText from "./AppText";
import InfoButton from "./InfoButton";
import Touchable from "./Touchable";

/**
 * A list's row: `title`, muted `lines` below it and a `value` opposite. With `onPress` it is
 * a button with a chevron. A glossary `term` adds an info button.
 */
const ListRow = ({ icon, title, lines = [], value, term, onPress, testID }) => {
    const Body = onPress ? Touchable : View;
    const large = useLargeText();
    const figure = value !== undefined && (
        <AppText variant="titleSmall" style={!large && styles.value}>
            {value}
        </AppText>
    );
    return (
        <View style={styles.row}>
            <Body style={styles.body} testID={testID} {...(onPress && { onPress })}>
                {icon && <AppIcon name={icon} size={22} />}
                <View style={styles.text}>
                    <AppText variant="titleSmall">{title}</AppText>
                    {lines.filter(Boolean).map((line) => (
                        <AppText key={line} tone="muted">
                            {line}
                        </AppText>
                    ))}
                    {large && figure}
                </View>
                {!large && figure}
                {onPress && <AppIcon name="chevron-right" />}
            </Body>
            {term && <InfoButton term={term} />}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center" },
    body: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        minHeight: TOUCH_SIZE,
        paddingVertical: space.sm
    },
    text: { flex: 1 },
    value: { maxWidth: "45%", textAlign: "right" }
});

export default ListRow;
