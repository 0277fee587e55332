import { View } from "react-native";

import AppText from "@/components/Common/AppText";
import Term from "@/components/Common/Term";

/** A detail's title with its info button, and muted `lines` below. */
const EventHeading = ({ title, term, lines }) => (
    <View>
        <Term term={term} variant="headlineSmall" role="heading" aria-level={2}>
            {title}
        </Term>
        {lines.filter(Boolean).map((line) => (
            <AppText key={line} tone="muted">
                {line}
            </AppText>
        ))}
    </View>
);

export default EventHeading;
