import { router, useLocalSearchParams } from "expo-router";

import FeedSection from "@/components/Common/FeedSection";
import Prompt from "@/components/Common/Prompt";
import Screen from "@/components/Common/Screen";
import useFeeds from "@/hooks/useFeeds";

import CmeDetails from "./CmeDetails";

const KEYS = ["cmes"];

const CmeScreen = () => {
    const { id } = useLocalSearchParams();
    const feeds = useFeeds(KEYS);
    const cme = feeds.data.cmes?.find((each) => each.id === id);

    return (
        <Screen title="CME orrery" feeds={feeds}>
            {cme ? (
                <CmeDetails cme={cme} />
            ) : (
                <FeedSection title="CME" term="cme" feeds={feeds} keys={KEYS}>
                    {() => (
                        <Prompt
                            title="This CME is not in the list"
                            detail="The list covers the last 7 days."
                            action="See recent CMEs"
                            onAction={() => router.dismissTo("/solar")}
                        />
                    )}
                </FeedSection>
            )}
        </Screen>
    );
};

export default CmeScreen;
