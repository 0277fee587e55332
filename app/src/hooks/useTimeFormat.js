import { useSelector } from "react-redux";

import { selectTimeFormat } from "@/state/selectors/formatSelectors";

/** The time formatter for the user's choice of local time or UTC. */
const useTimeFormat = () => useSelector(selectTimeFormat);

export default useTimeFormat;
