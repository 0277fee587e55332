import FeedSection from "@/components/Common/FeedSection";
import ListRow from "@/components/Common/ListRow";
import useTimeFormat from "@/hooks/useTimeFormat";

import ShortList from "./ShortList";

const StreamList = ({ feeds, keys }) => {
    const format = useTimeFormat();
    const streams = (feeds.data.streams ?? []).filter((each) => each.atEarth).reverse();

    const renderStream = ({ id, time, description }) => (
        <ListRow
            key={id}
            testID="stream"
            title={format.dateTime(time)}
            lines={[description]}
        />
    );

    return (
        <FeedSection
            title="High-speed streams"
            term="stream"
            feeds={feeds}
            keys={keys}
            empty={streams.length === 0 && "None was recorded at Earth in 30 days."}
            testID="stream-list"
        >
            {() => (
                <ShortList
                    items={streams}
                    count={3}
                    noun="streams"
                    renderItem={renderStream}
                />
            )}
        </FeedSection>
    );
};

export default StreamList;
