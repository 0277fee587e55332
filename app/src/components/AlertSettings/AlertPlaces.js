import { useSelector } from "react-redux";

import PlacePrompt from "@/components/Common/PlacePrompt";
import Section from "@/components/Common/Section";
import useSave from "@/hooks/useSave";
import { editLocation } from "@/state/actions/locationsActions";

import SwitchRow from "./SwitchRow";

const AlertPlaces = () => {
    const places = useSelector((state) => state.locations);
    const save = useSave();
    if (places.length === 0) {
        return <PlacePrompt detail="Alerts start once you have saved a location." />;
    }

    return (
        <Section title="Alerts for these locations">
            {places.map(({ id, name, alertsEnabled }) => (
                <SwitchRow
                    key={id}
                    label={name}
                    variant="bodyLarge"
                    value={alertsEnabled}
                    onChange={(on) => save(editLocation(id, { alertsEnabled: on }))}
                />
            ))}
        </Section>
    );
};

export default AlertPlaces;
