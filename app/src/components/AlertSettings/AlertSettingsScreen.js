import Screen from "@/components/Common/Screen";

import AccessNotice from "./AccessNotice";
import AlertPlaces from "./AlertPlaces";
import Delivery from "./Delivery";
import QuietHours from "./QuietHours";
import Rules from "./Rules";

const AlertSettingsScreen = () => (
    <Screen title="Alert settings" testID="alert-settings">
        <AccessNotice />
        <Rules />
        <QuietHours />
        <AlertPlaces />
        <Delivery />
    </Screen>
);

export default AlertSettingsScreen;
