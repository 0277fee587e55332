import Choices from "@/components/Common/Choices";
import Section from "@/components/Common/Section";
import Term from "@/components/Common/Term";

const GROUPS = { stations: "Stations", starlink: "Starlink", bright: "All bright" };

const ABOUT = {
    stations: "The International Space Station and China's Tiangong.",
    starlink: "Only trains and each hour's brightest few are listed.",
    bright: "About 150 large satellites and rocket stages, the space stations among them."
};

const PassFilter = ({ group, onChange }) => (
    <Section title="Satellite passes" term="satellite-pass" testID="pass-filter">
        <Choices options={GROUPS} value={group} onChange={onChange} />
        <Term
            term={group === "starlink" ? "starlink-train" : undefined}
            variant="bodySmall"
            tone="muted"
        >
            {ABOUT[group]}
        </Term>
    </Section>
);

export default PassFilter;
