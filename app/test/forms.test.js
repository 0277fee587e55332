import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import {
    BackHandler,
    DeviceEventEmitter,
    KeyboardAvoidingView,
    Platform
} from "react-native";

import { TROMSO, launch, press, settle } from "./support/app";

const openForm = async () => {
    await launch({ path: "/locations", places: [TROMSO] });
    await press("Edit Tromsø");
};

test("a form makes room for the keyboard once, in its platform's way", async () => {
    await openForm();
    const frame = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);
    await act(async () => {
        fireEvent(frame.children[0], "layout", {
            persist: () => {},
            nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } }
        });
        DeviceEventEmitter.emit(
            Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow",
            { endCoordinates: { screenY: 500, height: 300 } }
        );
    });

    const { keyboardVerticalOffset: header } = frame.props;
    expect(header).toBeGreaterThan(40);
    expect(frame.instance.state.bottom).toBe(
        Platform.OS === "ios" ? 0 : header + 700 - 500
    );
    expect(screen.getByTestId("location-form")).toHaveProp(
        "automaticallyAdjustKeyboardInsets",
        true
    );
});

test("going back from unsaved text asks first, and loses nothing on Cancel", async () => {
    await openForm();
    fireEvent.changeText(screen.getByLabelText("Name (optional)"), "The lake");
    const goBack = async () => {
        act(() =>
            Platform.OS === "android"
                ? DeviceEventEmitter.emit("hardwareBackPress")
                : router.back()
        );
        await settle();
    };
    const exit = jest.spyOn(BackHandler, "exitApp");

    await goBack();
    await press("Cancel");
    expect(screen.getByLabelText("Name (optional)")).toHaveDisplayValue("The lake");

    await goBack();
    await press("Discard");
    expect(screen).toHavePathname("/locations");
    await goBack();
    expect(screen).toHavePathname("/");
    expect(exit).not.toHaveBeenCalled();
});
