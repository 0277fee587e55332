import FeedSection from "@/components/Common/FeedSection";
import useNow from "@/hooks/useNow";

import XrayChart from "./XrayChart";

const XrayFlux = ({ feeds, keys }) => {
    const now = useNow();
    return (
        <FeedSection
            title="X-ray flux"
            term="x-ray-flux"
            feeds={feeds}
            keys={keys}
            testID="xray"
        >
            {() => <XrayChart points={feeds.data.xray} now={now} />}
        </FeedSection>
    );
};

export default XrayFlux;
