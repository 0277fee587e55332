import {
    KP_RANGE,
    PARADE_RANGE,
    parseFlareThreshold,
    parseSeparation
} from "@aurora/core";

import SavedField from "@/components/Common/SavedField";

import Stepper from "./Stepper";

const stepper = (name, range, describe) =>
    function control(value, toAction, save) {
        return (
            <Stepper
                name={name}
                range={range}
                value={value}
                text={describe(value)}
                onChange={(next) => save(toAction(next))}
            />
        );
    };

const field = (props) =>
    function control(saved, toAction) {
        return <SavedField saved={saved} toAction={toAction} {...props} />;
    };

/** The props of each rule's RuleSection. */
export const RULES = [
    {
        kind: "kp",
        label: "Aurora storms",
        term: "kp",
        control: stepper("the Kp threshold", KP_RANGE, (kp) => `Kp ${kp} or more`),
        note: "The farther you are from the poles, the higher Kp must be for aurora."
    },
    {
        kind: "flare",
        label: "Solar flares",
        term: "flare-class",
        control: field({
            label: "Minimum flare class",
            hint: "C, M or X and a number, such as M5.",
            parse: parseFlareThreshold,
            autoCapitalize: "characters"
        })
    },
    {
        kind: "conjunction",
        label: "Conjunctions",
        term: "conjunction",
        control: field({
            label: "Separation in degrees",
            hint: "0.1 to 10. A finger at arm's length is about 1° wide.",
            parse: parseSeparation,
            keyboardType: "decimal-pad"
        })
    },
    {
        kind: "parade",
        label: "Planet parades",
        term: "parade",
        control: stepper(
            "the parade size",
            PARADE_RANGE,
            (size) => `${size} planets or more`
        )
    },
    {
        kind: "eclipse",
        label: "Eclipses visible here",
        term: "solar-eclipse",
        note: "Of the Sun or the Moon, from any location that has alerts on."
    }
];
