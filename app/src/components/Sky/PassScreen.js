import PlacePrompt from "@/components/Common/PlacePrompt";
import Screen from "@/components/Common/Screen";
import useActivePlace from "@/hooks/useActivePlace";

import PassLookup from "./PassLookup";

const PassScreen = () => {
    const place = useActivePlace();
    return place ? (
        <PassLookup place={place} />
    ) : (
        <Screen title="Satellite pass">
            <PlacePrompt detail="A satellite's track across the sky depends on where you stand." />
        </Screen>
    );
};

export default PassScreen;
