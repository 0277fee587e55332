import { useSelector } from "react-redux";

import { selectActivePlace } from "@/state/selectors/locationSelectors";

/** The active Location, or null. */
const useActivePlace = () => useSelector(selectActivePlace);

export default useActivePlace;
