import { StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";

import { space } from "@/theme";

import AppText from "./AppText";
import InfoButton from "./InfoButton";

/** A labelled input, with its `error` or else its `hint` below it. */
const TextField = ({ label, hint, error, term, ...inputProps }) => (
    <View style={styles.field}>
        <View style={styles.row}>
            <TextInput
                label={label}
                aria-label={label}
                error={Boolean(error)}
                autoCorrect={false}
                keyboardAppearance="dark"
                style={styles.input}
                {...inputProps}
            />
            {term && <InfoButton term={term} />}
        </View>
        {Boolean(error || hint) && (
            <AppText
                variant="bodySmall"
                tone={error ? "danger" : "muted"}
                aria-live="polite"
            >
                {error || hint}
            </AppText>
        )}
    </View>
);

const styles = StyleSheet.create({
    field: { gap: space.xs },
    row: { flexDirection: "row", alignItems: "center" },
    input: { flex: 1 }
});

export default TextField;
