import { useController } from "react-hook-form";

import TextField from "./TextField";

/** A TextField that belongs to a react-hook-form form. */
const FormField = ({ control, name, ...props }) => {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState
    } = useController({ control, name });
    return (
        <TextField
            ref={ref}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            error={fieldState.error?.message}
            {...props}
        />
    );
};

export default FormField;
