import { useState } from "react";

import ActionButton from "@/components/Common/ActionButton";
import ConfirmDialog from "@/components/Common/ConfirmDialog";
import useSave from "@/hooks/useSave";
import { deleteLocation } from "@/state/actions/locationsActions";
import { colors } from "@/theme";

const DeleteLocation = ({ place, onDeleted }) => {
    const [asking, setAsking] = useState(false);
    const save = useSave();

    const confirm = async () => {
        setAsking(false);
        if (await save(deleteLocation(place.id))) onDeleted();
    };

    return (
        <>
            <ActionButton
                mode="text"
                textColor={colors.danger}
                onPress={() => setAsking(true)}
            >
                Delete location
            </ActionButton>
            {asking && (
                <ConfirmDialog
                    title={`Delete ${place.name}?`}
                    detail="Its cloud forecast and its alerts go with it."
                    action="Delete"
                    onConfirm={confirm}
                    onCancel={() => setAsking(false)}
                />
            )}
        </>
    );
};

export default DeleteLocation;
