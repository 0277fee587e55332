import { Platform } from "react-native";

import FormField from "@/components/Common/FormField";

// Number pads lack letters and, on iOS, the minus sign
const KEYBOARD = Platform.select({ ios: "numbers-and-punctuation", default: "default" });

const CoordinateFields = ({ control, onSubmit }) => (
    <>
        <FormField
            control={control}
            name="lat"
            label="Latitude"
            hint="Such as 64.8 or 64° 48′ N. You can paste both here."
            keyboardType={KEYBOARD}
        />
        <FormField
            control={control}
            name="lon"
            label="Longitude"
            hint="West is negative, such as −147.7 or 147.7 W."
            keyboardType={KEYBOARD}
            onSubmitEditing={onSubmit}
        />
    </>
);

export default CoordinateFields;
