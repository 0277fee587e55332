import AppText from "@/components/Common/AppText";
import CreditLink from "@/components/Common/CreditLink";
import FactRow from "@/components/Common/FactRow";
import Screen from "@/components/Common/Screen";
import Section from "@/components/Common/Section";
import env from "@/env";

import { SOURCES, whatLeavesThePhone } from "./aboutText";

const AboutScreen = () => (
    <Screen title="About" testID="about">
        <Section title="Aurora Space Weather">
            <AppText>
                This app is not affiliated with, or endorsed by, NOAA, NASA, ESA or any
                other body whose public data it uses.
            </AppText>
            <AppText tone="muted">
                The verdict is a forecast. The aurora often does better or worse than
                anyone expects.
            </AppText>
            <FactRow label="Version" value={env.VERSION} />
        </Section>
        <Section title="What leaves your phone">
            {whatLeavesThePhone(env).map((line) => (
                <AppText key={line}>• {line}</AppText>
            ))}
        </Section>
        <Section title="Data sources">
            {SOURCES.map(([credit, url]) => (
                <CreditLink key={url} url={url}>
                    {credit}
                </CreditLink>
            ))}
        </Section>
    </Screen>
);

export default AboutScreen;
