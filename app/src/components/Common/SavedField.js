import { useEffect, useRef, useState } from "react";

import useSave from "@/hooks/useSave";

import TextField from "./TextField";

/**
 * A field with no Save button. What was typed is stored on leaving the field or the screen,
 * through `toAction(parse(text))`. Text that `parse` refuses stays, with its message, and the
 * `saved` value is kept.
 */
const SavedField = ({ saved, parse, toAction, ...fieldProps }) => {
    const [draft, setDraft] = useState(null);
    const [error, setError] = useState(null);
    const save = useSave();

    const commit = async () => {
        if (draft === null) return;
        let value;
        try {
            value = parse(draft);
        } catch (problem) {
            return setError(`${problem.message} Still using ${saved}.`);
        }
        if (await save(toAction(value)))
            setDraft((text) => (text === draft ? null : text));
    };

    // Going back does not always blur the field first
    const latestCommit = useRef(commit);
    useEffect(() => {
        latestCommit.current = commit;
    });
    useEffect(() => () => void latestCommit.current(), []);

    return (
        <TextField
            value={draft ?? String(saved)}
            error={error}
            returnKeyType="done"
            onChangeText={(text) => {
                setDraft(text);
                setError(null);
            }}
            onBlur={commit}
            {...fieldProps}
        />
    );
};

export default SavedField;
