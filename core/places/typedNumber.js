/** Typed text with pasted dashes made minus signs, in lower case and without outer space. */
export const tidyTyped = (text) =>
    String(text ?? "")
        .replace(/[\u2010-\u2015\u2212\ufe63\uff0d]/g, "-")
        .replace(/[\u200b-\u200f\u202a-\u202e\ufeff]/g, "")
        .replace(/\s+/g, " ")
        .trim()
        .toLowerCase();

/**
 * A number as people type it: with a decimal comma or point, a pasted minus sign, and
 * perhaps its `unit` (a pattern). Throws an error that names the cause.
 */
export const parseTypedNumber = (text, { name, min, max, whole = false, unit }) => {
    const tidy = tidyTyped(text);
    const bare = (unit ? tidy.replace(unit, "") : tidy)
        .replace(/ (?=\d{3}\b)/g, "")
        .trim();
    const range = `from ${min} to ${max}`;
    if (!/^[-+]?(\d+[.,]?\d*|[.,]\d+)$/.test(bare)) {
        throw new Error(`${name} must be a number ${range}.`);
    }
    if (max >= 1000 && /^[-+]?[1-9]\d{0,2}[.,]\d{3}$/.test(bare)) {
        throw new Error(
            `"${bare}" could be thousands or a decimal. Type it without the separator.`
        );
    }
    const value = Number(bare.replace(",", "."));
    if (value < min || value > max) throw new Error(`${name} must be ${range}.`);
    if (whole && !Number.isInteger(value))
        throw new Error(`${name} must be a whole number.`);
    return value;
};
