import { router } from "expo-router";

import Prompt from "@/components/Common/Prompt";

/** Stands in for a detail whose link leads to nothing, and opens the list named by `show`. */
const MissingEvent = ({ show, detail }) => (
    <Prompt
        title="This event is not on the list"
        detail={detail}
        action="See what is coming"
        onAction={() => router.dismissTo(`/events?show=${show}`)}
    />
);

export default MissingEvent;
