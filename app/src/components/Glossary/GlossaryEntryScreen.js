import { glossaryEntry } from "@aurora/core";
import { router, useLocalSearchParams } from "expo-router";

import ActionButton from "@/components/Common/ActionButton";
import AppText from "@/components/Common/AppText";
import Screen from "@/components/Common/Screen";
import Section from "@/components/Common/Section";

import GlossaryScreen from "./GlossaryScreen";

const GlossaryEntryScreen = () => {
    const entry = glossaryEntry(useLocalSearchParams().term);
    if (!entry) return <GlossaryScreen />;

    return (
        <Screen title="Glossary" testID="glossary-entry">
            <AppText variant="headlineMedium" role="heading" aria-level={2}>
                {entry.title}
            </AppText>
            <AppText variant="bodyLarge">{entry.body}</AppText>
            <Section title="What it means for tonight">
                <AppText variant="bodyLarge">{entry.tonight}</AppText>
            </Section>
            <ActionButton mode="outlined" onPress={() => router.navigate("/glossary")}>
                All terms
            </ActionButton>
        </Screen>
    );
};

export default GlossaryEntryScreen;
