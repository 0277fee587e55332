import { router } from "expo-router";
import { memo } from "react";

import ListRow from "@/components/Common/ListRow";
import useTimeFormat from "@/hooks/useTimeFormat";

import { BULLETIN_TYPES } from "./bulletinTypes";

const BulletinRow = ({ id, type, title, issuedAt, read }) => {
    const format = useTimeFormat();
    const { label, icon } = BULLETIN_TYPES[type];
    return (
        <ListRow
            testID="bulletin"
            icon={icon}
            title={title}
            lines={[`${label} · ${format.dateTime(issuedAt)}`]}
            value={read ? undefined : "New"}
            onPress={() => router.push(`/alerts/${id}`)}
        />
    );
};

export default memo(BulletinRow);
