import ConjunctionNight from "./ConjunctionNight";
import ConjunctionSummary from "./ConjunctionSummary";
import RunScreen from "./RunScreen";

const ConjunctionScreen = () => (
    <RunScreen
        kind="conjunction"
        title="Conjunction"
        Summary={ConjunctionSummary}
        Night={ConjunctionNight}
    />
);

export default ConjunctionScreen;
