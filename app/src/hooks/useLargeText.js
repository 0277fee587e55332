import { useWindowDimensions } from "react-native";

/** Whether the system's text is too large for a label and its value to share a line. */
const useLargeText = () => useWindowDimensions().fontScale >= 1.4;

export default useLargeText;
