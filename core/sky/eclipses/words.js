import capitalize from "lodash/capitalize.js";

/** "Total solar eclipse" */
export const eclipseTitle = ({ kind, subtype }) =>
    `${capitalize(subtype)} ${kind} eclipse`;
