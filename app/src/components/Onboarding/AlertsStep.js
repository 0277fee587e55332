import ActionButton from "@/components/Common/ActionButton";
import { logProblem } from "@/utils/log";
import { askForNotifications } from "@/utils/notifications";

const AlertsStep = ({ onDone }) => {
    const allow = async () => {
        await askForNotifications().catch((error) =>
            logProblem("The notification prompt failed", error)
        );
        onDone();
    };

    return (
        <>
            <ActionButton icon="bell-outline" onPress={allow}>
                Allow notifications
            </ActionButton>
            <ActionButton mode="text" onPress={onDone}>
                Not now
            </ActionButton>
        </>
    );
};

export default AlertsStep;
