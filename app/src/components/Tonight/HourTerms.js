import { TERM_MAXIMA } from "@aurora/core";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/Common/AppText";
import useLargeText from "@/hooks/useLargeText";
import useTimeFormat from "@/hooks/useTimeFormat";
import { colors, space } from "@/theme";

/** How one hour's score adds up. */
const HourTerms = ({ hour, isBest }) => {
    const format = useTimeFormat();
    const large = useLargeText();
    const names = {
        aurora: hour.auroraPct === null ? "Aurora (unknown)" : "Aurora",
        sky: hour.cloudPct === null ? "Clear sky (assumed)" : "Clear sky",
        moon: "No moonlight",
        dark: "Darkness"
    };

    return (
        <View style={styles.terms} testID="hour-terms" aria-live="polite">
            <AppText variant="titleSmall">
                {format.range(hour.start, hour.end)} scores {Math.floor(hour.score)}
                {isBest && ", the best hour"}
            </AppText>
            {Object.entries(TERM_MAXIMA).map(([term, most]) => (
                <View key={term} style={!large && styles.row}>
                    <AppText tone="muted" style={!large && styles.name}>
                        {names[term]}
                    </AppText>
                    <View style={[styles.track, !large && styles.middle]}>
                        <View
                            style={[
                                styles.fill,
                                { width: `${(100 * hour.terms[term]) / most}%` }
                            ]}
                        />
                    </View>
                    <AppText style={!large && styles.points}>
                        {hour.terms[term].toFixed(1)} of {most}
                    </AppText>
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    terms: { gap: space.sm, paddingTop: space.md },
    row: { flexDirection: "row", alignItems: "center", gap: space.sm },
    name: { flex: 4 },
    middle: { flex: 3 },
    track: { height: 4, borderRadius: 2, backgroundColor: colors.line },
    fill: { height: 4, borderRadius: 2, backgroundColor: colors.accent },
    points: { flex: 3, textAlign: "right" }
});

export default HourTerms;
