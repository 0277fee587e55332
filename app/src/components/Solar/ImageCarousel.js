import { SOLAR_CHANNELS } from "@aurora/core";
import clamp from "lodash/clamp";
import mapValues from "lodash/mapValues";
import { useRef, useState } from "react";
import { ScrollView } from "react-native";

import Choices from "@/components/Common/Choices";
import FeedSection from "@/components/Common/FeedSection";
import useCardWidth from "@/hooks/useCardWidth";

import ImageSlide from "./ImageSlide";

// "SUVI 195" is "195" on its button
const SHORT_NAMES = mapValues(SOLAR_CHANNELS, ({ title }) => title.split(" ")[1]);

const ImageCarousel = ({ feeds, keys }) => {
    const pager = useRef(null);
    const [width, measure] = useCardWidth();
    const [page, setPage] = useState(0);

    const follow = ({ nativeEvent: { contentOffset } }) =>
        setPage(clamp(Math.round(contentOffset.x / width), 0, keys.length - 1));
    const jumpTo = (channel) => {
        setPage(keys.indexOf(channel));
        pager.current.scrollTo({ x: keys.indexOf(channel) * width, animated: false });
    };

    return (
        <FeedSection title="The Sun" feeds={feeds} keys={keys} testID="solar-images">
            {() => (
                <>
                    <ScrollView
                        ref={pager}
                        testID="solar-pager"
                        horizontal
                        pagingEnabled
                        showsHorizontalScrollIndicator={false}
                        scrollEventThrottle={50}
                        onLayout={measure}
                        onScroll={follow}
                    >
                        {keys.map((channel, index) => (
                            <ImageSlide
                                key={channel}
                                channel={channel}
                                frame={feeds.data[channel]?.[0]}
                                listing={feeds.states.some(
                                    (state) => state.key === channel && state.loading
                                )}
                                inView={index === page}
                                size={width}
                            />
                        ))}
                    </ScrollView>
                    <Choices options={SHORT_NAMES} value={keys[page]} onChange={jumpTo} />
                </>
            )}
        </FeedSection>
    );
};

export default ImageCarousel;
