import { DAY, HOUR } from "@aurora/core";
import { render, screen } from "@testing-library/react-native";
import { Provider } from "react-redux";

import Chart from "@/components/Common/Chart";
import store from "@/state";

const FROM = Date.UTC(2027, 0, 6);
const AXIS = {
    domain: [0, 9],
    ticks: [0, 9].map((value) => ({ value, label: String(value) }))
};

test("bars stand on a fixed axis, hollow ones apart, with a marker at now", () => {
    const bars = [0, 4.5, 9].map((value, i) => ({
        start: FROM + i * 3 * HOUR,
        end: FROM + (i + 1) * 3 * HOUR,
        value,
        color: "#ffffff",
        hollow: i === 2
    }));
    render(
        <Provider store={store}>
            <Chart
                label="Kp"
                from={FROM}
                to={FROM + 3 * DAY}
                axis={AXIS}
                bars={bars}
                now={FROM + 5 * HOUR}
            />
        </Provider>
    );

    const [zero, half] = screen
        .getAllByTestId("chart-bar")
        .map((bar) => bar.props.height);
    expect(zero).toBeGreaterThan(0);
    expect(half / screen.getByTestId("chart-bar-hollow").props.height).toBeCloseTo(
        0.5,
        1
    );
    expect(screen.getByTestId("chart-now")).toBeOnTheScreen();
    expect(screen.getByText(/^Times in GMT/)).toBeOnTheScreen();
});
