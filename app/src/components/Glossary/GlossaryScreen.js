import { searchGlossary } from "@aurora/core";
import { useState } from "react";

import Placeholder from "@/components/Common/Placeholder";
import Screen from "@/components/Common/Screen";
import TextField from "@/components/Common/TextField";

import GlossaryRow from "./GlossaryRow";

const renderEntry = ({ item }) => <GlossaryRow entry={item} />;

const GlossaryScreen = () => {
    const [query, setQuery] = useState("");
    const entries = searchGlossary(query);
    return (
        <Screen
            title="Glossary"
            testID="glossary"
            list={{ data: entries, renderItem: renderEntry }}
        >
            <TextField
                label="Search the glossary"
                value={query}
                onChangeText={setQuery}
                autoCapitalize="none"
            />
            {entries.length === 0 && (
                <Placeholder>No entry mentions that. Try a shorter word.</Placeholder>
            )}
        </Screen>
    );
};

export default GlossaryScreen;
