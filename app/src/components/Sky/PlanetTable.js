import { memo } from "react";

import Section from "@/components/Common/Section";

import PlanetCells from "./PlanetCells";
import PlanetRow from "./PlanetRow";
import SkyTerms from "./SkyTerms";

const PlanetTable = ({ planets }) => (
    <Section title="Planets" term="planet" testID="planets">
        <PlanetCells
            heading
            times={["Rises", "Sets"]}
            altitude="Highest"
            magnitude="Mag"
        />
        {planets.map((planet) => (
            <PlanetRow key={planet.name} planet={planet} />
        ))}
        <SkyTerms altitude="Highest altitude" />
    </Section>
);

export default memo(PlanetTable);
