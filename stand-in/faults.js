const LOGIN_PAGE =
    "<!doctype html><title>Guest Wi-Fi</title><form>Sign in to continue</form>";

const isJson = (text) => /^\s*[[{]/.test(text);

const reversed = (text) => {
    if (!isJson(text)) return text.trimEnd().split("\n").reverse().join("\n");
    const body = JSON.parse(text);
    if (Array.isArray(body.coordinates)) body.coordinates.reverse();
    for (const point of [body].flat()) {
        for (const column of Object.values(point.hourly ?? {})) column.reverse();
    }
    return JSON.stringify(Array.isArray(body) ? body.reverse() : body);
};

const withNaN = (text) =>
    isJson(text)
        ? text.replace(/([:,[]\s*)-?\d+(\.\d+)?(e-?\d+)?(?=\s*[,}\]])/, "$1NaN")
        : text.replace(/\d+\.\d+/, "NaN");

// A first line with a decimal in it is a row of a table that has no names
const HEADER_LINE = /^(?!.*\d\.\d).*/;

const renamed = (text) =>
    isJson(text)
        ? text.replace(/"([A-Za-z][\w .-]*)"(?=\s*[:,\]])/g, '"$1_v2"')
        : text.replace(HEADER_LINE, (header) => header.replace(/\w+/g, "$&_v2"));

/** The ways a provider fails. Each takes the response and the body that it should have sent. */
export const FAULTS = {
    offline: (response) => response.socket.destroy(),
    timeout: (response) => response.setTimeout(30000, () => response.socket?.destroy()),
    serverError: (response) => response.status(500).send("Internal Server Error"),
    rateLimit: (response) =>
        response
            .status(429)
            .json({ error: true, reason: "Minutely API request limit exceeded." }),
    loginPage: (response) => response.type("html").send(LOGIN_PAGE),
    cutBody: (response, text) => response.send(text.slice(0, text.length * 0.6)),
    bareNaN: (response, text) => response.send(withNaN(text)),
    renamedFields: (response, text) => response.send(renamed(text)),
    reversedOrder: (response, text) => response.send(reversed(text))
};

/** What the "broken" scenario deals out to the feeds, in turn. */
export const BROKEN_FAULTS = ["serverError", "loginPage", "rateLimit", "offline"];
