import { DAY, MINUTE } from "@aurora/core";
import { View } from "react-native";

import Notice from "@/components/Common/Notice";
import Term from "@/components/Common/Term";
import useNow from "@/hooks/useNow";
import useTimeFormat from "@/hooks/useTimeFormat";

/** Says which of a group's `total` satellites are too old to predict, and what is being done. */
const StaleNotice = ({ stale, total, refreshAt, feeds }) => {
    const format = useTimeFormat();
    const now = useNow();
    const newest = stale.reduce((latest, { epoch }) => Math.max(latest, epoch), 0);
    const isAll = stale.length === total;

    const cause = () => {
        if (newest > now) return "It is dated weeks ahead, so check this phone's clock.";
        const days = Math.floor((now - newest) / DAY);
        return isAll
            ? `It is ${days} days old, too old to predict passes from.`
            : `It is at least ${days} days old, so those passes are left out.`;
    };
    const remedy = () => {
        if (feeds.states[0].loading) return "Fetching newer data…";
        return refreshAt === null
            ? "A refresh failed, and we will try again."
            : `CelesTrak had nothing newer. We may ask again at ${format.time(refreshAt + MINUTE)}.`;
    };

    return (
        <View testID="stale-passes">
            <Notice
                icon="clock-alert-outline"
                title={
                    isAll
                        ? "Orbit data is stale"
                        : `Orbit data is stale for ${stale.length} of ${total}`
                }
                detail={`${cause()} ${remedy()}`}
            />
            <Term term="orbit-data" variant="bodySmall" tone="muted">
                Orbit data
            </Term>
        </View>
    );
};

export default StaleNotice;
