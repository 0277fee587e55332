import { fireEvent, screen } from "expo-router/testing-library";

import store from "@/state";

import { TROMSO, launch, press, settle } from "./support/app";

const enter = async (label, text) => {
    fireEvent.changeText(screen.getByLabelText(label), text);
    fireEvent(screen.getByLabelText(label), "blur");
    await settle();
};

test("the lens is read as typed, and nonsense keeps the saved value", async () => {
    await launch({ places: [TROMSO] });
    await press("Photo tips");
    expect(screen.getByText("5 s")).toBeOnTheScreen();

    await enter("Lens f-number", "F1,8");
    expect(screen.getByText("f/1.8")).toBeOnTheScreen();
    await enter("Lens f-number", "0");
    expect(screen.getByText(/must be from 0.7 to 32. Still using 1.8/)).toBeOnTheScreen();
    expect(store.getState().settings.lensFNumber).toBe(1.8);
});

test("the countdown runs, and a long drive means leaving now", async () => {
    await launch({ places: [TROMSO], path: "/photo", time: "2027-01-06T14:00Z" });
    const figure = () => screen.getByTestId("countdown").props.children;
    const before = figure();
    await settle(2000);
    expect(figure()).toMatch(/^\d h \d\d min \d\d s$/);
    expect(figure()).not.toBe(before);

    await enter("Drive time in minutes", "360");
    expect(figure()).toBe("Leave now");
    expect(store.getState().locations[0].driveMinutes).toBe(360);
});
