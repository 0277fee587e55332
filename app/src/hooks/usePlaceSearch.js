import { useDeferredValue, useEffect, useMemo, useState } from "react";

import { loadGazetteer } from "@/utils/gazetteer";
import { logProblem } from "@/utils/log";

/** The bundled places that match `query`, or null while it is too short or the list loads. */
const usePlaceSearch = (query) => {
    const [gazetteer, setGazetteer] = useState(null);
    const settled = useDeferredValue(query.trim());

    useEffect(() => {
        loadGazetteer().then(setGazetteer, (error) =>
            logProblem("The place list did not load", error)
        );
    }, []);

    return useMemo(
        () =>
            gazetteer && settled.length > 1 ? gazetteer.searchPlaces(settled, 6) : null,
        [gazetteer, settled]
    );
};

export default usePlaceSearch;
