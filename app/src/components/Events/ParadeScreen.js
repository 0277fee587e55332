import ParadeNight from "./ParadeNight";
import ParadeSummary from "./ParadeSummary";
import RunScreen from "./RunScreen";

const ParadeScreen = () => (
    <RunScreen
        kind="parade"
        title="Planet parade"
        Summary={ParadeSummary}
        Night={ParadeNight}
    />
);

export default ParadeScreen;
