import { HOUR, MINUTE } from "@aurora/core";
import * as BackgroundFetch from "expo-background-fetch";
import { system } from "expo-notifications";
import { act, fireEvent, screen } from "expo-router/testing-library";
import * as TaskManager from "expo-task-manager";

import store from "@/state";
import { deleteLocation } from "@/state/actions/locationsActions";
import { pushGateway } from "@/utils/push/gateway";

import { TROMSO, launch, press, settle } from "./support/app";
import { fixtureClient } from "./support/feeds";

// The preset passes for Expo Go, which has no background tasks
jest.mock("expo", () => ({
    ...jest.requireActual("expo"),
    isRunningInExpoGo: () => false
}));
jest.mock("expo-router/entry", () => ({}));
jest.mock("@/utils/push/gateway", () => ({
    pushGateway: require("@/utils/push/memoryGateway").createMemoryGateway()
}));

const HOBART = { name: "Hobart", lat: -42.88, lon: 147.33 };

let pushed;
pushGateway.onNotification((alert) => pushed.push(alert));
const registration = () => [...pushGateway.registrations.values()][0];

const start = async ({ places = [TROMSO], reachable = true, granted = true } = {}) => {
    pushed = [];
    pushGateway.registrations.clear();
    pushGateway.reachable = reachable;
    system.permission = { granted, canAskAgain: false };
    await launch({ path: "/alert-settings", places });
    await settle(1500);
};

const type = async (label, text) => {
    fireEvent.changeText(screen.getByLabelText(label), text);
    fireEvent(screen.getByLabelText(label), "blur");
    await settle();
};

beforeAll(() => jest.spyOn(console, "warn").mockImplementation(() => {}));

test("acceptance 3: Kp 5.33 on a rule at 5 notifies once in 6 hours", async () => {
    await start();
    await press("Lower the Kp threshold");
    await settle(1500);
    pushGateway.injectKp(5.33);
    await settle();
    jest.setSystemTime(Date.now() + 5 * HOUR);
    pushGateway.injectKp(5.33);
    await settle();

    expect(pushed).toHaveLength(1);
    expect(pushed[0].title).toContain("Kp 5.3");
    expect(system.shown).toEqual([]);
    expect(screen.getByText(/^Last sent/)).toBeOnTheScreen();
});

test("acceptance 4: M3 is silent, and X1 comes through quiet hours", async () => {
    await start();
    await type("Minimum flare class", "m 5");
    await press("Quiet hours");
    const hour = new Date().getHours();
    await type("Quiet from", `${hour}`);
    await type("Quiet until", `${(hour + 2) % 24}.30`);
    await settle(1500);
    ["M3", "M6", "X1"].forEach((name, i) =>
        pushGateway.injectFlare(name, Date.now() - i)
    );
    await settle();

    expect(pushed.map(({ title }) => title)).toEqual([expect.stringContaining("X1.0")]);
});

test("acceptance 12: a deleted location leaves the registration, and the last one stays", async () => {
    await start({ places: [TROMSO, HOBART] });
    const [first, second] = store.getState().locations;
    expect(registration().locations).toHaveLength(2);
    await act(() => store.dispatch(deleteLocation(second.id)));
    await settle(1500);

    expect(registration().locations).toEqual([{ id: first.id, lat: 70, lon: 19 }]);
    await expect(store.dispatch(deleteLocation(first.id))).rejects.toThrow(/alerts off/);
    await press("Tromsø");
    await settle(1500);
    expect(registration()).toBeUndefined();
});

test("with the backend down the phone alerts once, and tells it when it is back", async () => {
    await start({ reachable: false });
    expect(screen.getByText(/Your choices are saved/)).toBeOnTheScreen();
    expect(screen.getByText(/may be late/)).toBeOnTheScreen();
    expect(BackgroundFetch.registerTaskAsync.mock.lastCall[1].minimumInterval).toBe(900);

    require("../index");
    const [, runInBackground] = TaskManager.defineTask.mock.lastCall;
    const [request, ...others] = system.shown.splice(0);
    expect(others).toEqual([]);
    expect(request.content.body).toMatch(/^Tromsø: dark now/);

    jest.setSystemTime(Date.now() + 15 * MINUTE);
    fixtureClient.urls = [];
    await act(runInBackground);
    expect(fixtureClient.urls.filter((url) => /k.index|flares/.test(url))).toHaveLength(
        4
    );
    pushGateway.reachable = true;
    await act(runInBackground);
    pushGateway.injectKp(7);
    expect([...pushed, ...system.shown]).toEqual([]);

    const late = { content: { data: { key: "kp", firedAt: Date.now() } } };
    expect((await system.handleNotification({ request: late })).shouldShowBanner).toBe(
        false
    );
    act(() => system.tap(request));
    await settle();
    expect(screen).toHavePathname("/");
});

test("with notifications denied there is a banner, rules are saved and nothing is sent", async () => {
    await start({ granted: false });
    await type("Separation in degrees", "0,5°");
    await settle(5000);

    expect(screen.getByText("Open settings")).toBeOnTheScreen();
    expect(store.getState().alerts.rules.conjunction.threshold).toBe(0.5);
    expect([registration(), ...system.scheduled]).toEqual([undefined]);
});

test("sky events are scheduled ahead, and again when a rule changes", async () => {
    const eclipses = () =>
        system.scheduled.filter(({ identifier }) => /^eclipse/.test(identifier));
    await start();
    await settle(10000);
    expect(eclipses()[0].content.data.url).toMatch(/^\/eclipse\//);
    expect(system.scheduled.every(({ trigger }) => trigger.date > Date.now())).toBe(true);

    await press("Eclipses visible here");
    await settle(10000);
    expect(eclipses()).toEqual([]);
});
