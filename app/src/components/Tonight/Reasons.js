import Section from "@/components/Common/Section";

import ReasonRow from "./ReasonRow";

const Reasons = ({ verdict }) => (
    <Section title="Why" testID="reasons">
        {verdict.notes.map((note) => (
            <ReasonRow key={note.text} {...note} />
        ))}
    </Section>
);

export default Reasons;
