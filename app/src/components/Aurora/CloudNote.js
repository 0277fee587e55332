import CloudCredit from "@/components/Common/CloudCredit";
import FeedBanner from "@/components/Common/FeedBanner";
import Placeholder from "@/components/Common/Placeholder";
import Term from "@/components/Common/Term";
import useTimeFormat from "@/hooks/useTimeFormat";

const CloudNote = ({ shapes, feeds, now }) => {
    const format = useTimeFormat();
    const { loading } = feeds.states[0];
    return (
        <>
            <FeedBanner feeds={feeds} />
            {shapes ? (
                <Term term="cloud" tone="muted">
                    Cloud forecast for {format.when(shapes.time, now)}. Unshaded squares
                    are mostly clear.
                </Term>
            ) : (
                <Placeholder busy={loading}>
                    {loading
                        ? "Loading cloud…"
                        : "No cloud forecast for this hour, so none is drawn."}
                </Placeholder>
            )}
            <CloudCredit />
        </>
    );
};

export default CloudNote;
