import { searchGlossary } from "@aurora/core";
import { router } from "expo-router";
import { useState } from "react";

import ListRow from "@/components/Common/ListRow";
import Placeholder from "@/components/Common/Placeholder";
import Screen from "@/components/Common/Screen";
import TextField from "@/components/Common/TextField";

const renderEntry = ({ item }) => (
    <ListRow
        title={item.title}
        lines={[item.body.split(/\.\s/)[0].replace(/\.?$/, ".")]}
        onPress={() => router.push(`/glossary/${item.key}`)}
    />
);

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
