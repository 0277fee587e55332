import { useState } from "react";

// A card's inside on a common phone, until the real width has been measured
const USUAL_WIDTH = 326;

/** The width of something that fills a card, and the `onLayout` that measures it. */
const useCardWidth = () => {
    const [width, setWidth] = useState(USUAL_WIDTH);
    // A screen that is out of view measures 0
    const measure = ({ nativeEvent: { layout } }) =>
        layout.width && setWidth(layout.width);
    return [width, measure];
};

export default useCardWidth;
