import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";

import ConfirmDialog from "@/components/Common/ConfirmDialog";

/** While `active`, asks before the user leaves a form with unsaved text. */
const DiscardGuard = ({ active }) => {
    const navigation = useNavigation();
    const [leaving, setLeaving] = useState(null);
    usePreventRemove(active, ({ data }) => setLeaving(data.action));

    return (
        leaving && (
            <ConfirmDialog
                title="Discard your changes?"
                detail="What you typed has not been saved."
                action="Discard"
                onConfirm={() => navigation.dispatch(leaving)}
                onCancel={() => setLeaving(null)}
            />
        )
    );
};

export default DiscardGuard;
