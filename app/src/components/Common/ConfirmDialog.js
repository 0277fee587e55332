import { Dialog, Portal } from "react-native-paper";

import { colors } from "@/theme";

import ActionButton from "./ActionButton";
import AppText from "./AppText";

/** Asks before something that cannot be undone. Render it only while it is asking. */
const ConfirmDialog = ({ title, detail, action, onConfirm, onCancel }) => (
    <Portal>
        <Dialog visible onDismiss={onCancel}>
            <Dialog.Title>{title}</Dialog.Title>
            <Dialog.Content>
                <AppText tone="muted">{detail}</AppText>
            </Dialog.Content>
            <Dialog.Actions>
                <ActionButton mode="text" onPress={onCancel}>
                    Cancel
                </ActionButton>
                <ActionButton mode="text" textColor={colors.danger} onPress={onConfirm}>
                    {action}
                </ActionButton>
            </Dialog.Actions>
        </Dialog>
    </Portal>
);

export default ConfirmDialog;
