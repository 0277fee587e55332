import { fireEvent, screen } from "expo-router/testing-library";

import { TROMSO, launch, settle } from "./support/app";

test("Sky lists tonight's planets, comets and passes, and a pass opens its track", async () => {
    await launch({ path: "/sky", places: [TROMSO] });
    await settle(2000);
    await settle(2000);

    expect(screen.getByTestId("sky-night")).toHaveTextContent(/Night of Wed 6 Jan/);
    expect(screen.getByTestId("twilight-day")).toHaveTextContent(/Does not rise/);
    expect(screen.getAllByTestId(/^planet-/)).toHaveLength(7);
    expect(screen.getAllByTestId("comet").length).toBeGreaterThan(0);

    fireEvent.press(screen.getAllByTestId("pass")[0]);
    await settle();
    expect(screen.getByTestId("sky-track")).toBeOnTheScreen();
});

test("with no place, Sky asks for one", async () => {
    await launch({ path: "/sky" });
    expect(screen.getByText("Add a location")).toBeOnTheScreen();
});
