import { StyleSheet, View } from "react-native";

import { RADIUS, TOUCH_SIZE, colors, space } from "@/theme";

import Term from "./Term";

/** A card, with an optional title, the title's glossary `term`, and an `action` opposite. */
const Section = ({ title, term, action, children, testID }) => (
    <View style={[styles.card, title && styles.titled]} testID={testID}>
        {title && (
            <View style={styles.head}>
                <Term term={term} variant="titleMedium" role="heading" aria-level={2}>
                    {title}
                </Term>
                {action}
            </View>
        )}
        {children}
    </View>
);

const styles = StyleSheet.create({
    card: {
        backgroundColor: colors.surface,
        borderRadius: RADIUS,
        padding: space.lg,
        gap: space.xs
    },
    titled: { paddingTop: space.xs },
    head: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        minHeight: TOUCH_SIZE
    }
});

export default Section;
