import { eclipseTimeDoubt } from "@aurora/core";

import AppText from "@/components/Common/AppText";
import FactRow from "@/components/Common/FactRow";
import Section from "@/components/Common/Section";
import useTimeFormat from "@/hooks/useTimeFormat";
import { formatEclipseLength, formatSkyPosition } from "@/utils/eclipseText";

const DOUBT_STEP_MS = 15000;

const EclipseContacts = ({ eclipse, place, steps }) => {
    const format = useTimeFormat();
    const overMidnight = format.date(steps[0].time) !== format.date(steps.at(-1).time);
    const doubtMs = Math.round(eclipseTimeDoubt(eclipse) / DOUBT_STEP_MS) * DOUBT_STEP_MS;

    return (
        <Section title="Contact times" term="eclipse-contacts" testID="eclipse-contacts">
            {steps.map((step) => (
                <FactRow
                    key={step.label}
                    label={step.label}
                    value={format.time(
                        step.time,
                        overMidnight ? "ddd HH:mm:ss" : "HH:mm:ss"
                    )}
                    detail={step.up ? formatSkyPosition(step) : "Below the horizon"}
                />
            ))}
            <AppText variant="bodySmall" tone="muted">
                {[
                    `Contacts may be out by about ${formatEclipseLength(doubtMs)}.`,
                    format.zoneNote(place, eclipse.greatestAt)
                ]
                    .filter(Boolean)
                    .join(" ")}
            </AppText>
        </Section>
    );
};

export default EclipseContacts;
