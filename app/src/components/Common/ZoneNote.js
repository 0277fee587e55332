import { HOUR } from "@aurora/core";

import useNow from "@/hooks/useNow";
import useTimeFormat from "@/hooks/useTimeFormat";

import AppText from "./AppText";

/** Says so when a place keeps another time than the phone. */
const ZoneNote = ({ place }) => {
    const note = useTimeFormat().zoneNote(place, useNow(HOUR));
    return (
        note && (
            <AppText variant="bodySmall" tone="muted">
                {note}
            </AppText>
        )
    );
};

export default ZoneNote;
