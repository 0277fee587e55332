import { useState } from "react";

import ActionButton from "@/components/Common/ActionButton";

/** The first `count` of `items`, with a button for the rest. `noun` names them, in the plural. */
const ShortList = ({ items, count, noun, renderItem }) => {
    const [showAll, setShowAll] = useState(false);
    return (
        <>
            {(showAll ? items : items.slice(0, count)).map(renderItem)}
            {items.length > count && (
                <ActionButton mode="text" onPress={() => setShowAll(!showAll)}>
                    {showAll ? `Show fewer ${noun}` : `Show all ${items.length} ${noun}`}
                </ActionButton>
            )}
        </>
    );
};

export default ShortList;
