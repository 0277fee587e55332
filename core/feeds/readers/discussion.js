import { monthIndex, namesStream, streamSpan } from "../../solar/streams.js";

const ISSUED = /:Issued: (\d{4}) (\w{3}) (\d\d) (\d\d)(\d\d) UTC/;

// The next heading must follow, or the reply was cut short
const WIND_SECTION =
    /Solar Wind \.24 hr Summary\.\.\.(.*?)\.Forecast\.\.\.(.*?) Geospace \.24 hr/;

const streamSentences = (prose) =>
    prose
        .replace(/\. (?=[A-Z+-])/g, ".\n")
        .split("\n")
        .map((sentence) => sentence.trim())
        .filter(namesStream);

/**
 * What SWPC's forecast discussion says of coronal holes, since no feed lists them:
 *
 * - `holes`: its sentences on them, as `{ id, time, description, forecast }`.
 * - `expected`: the UTC days on which it expects a stream. See `streamDue`.
 */
export const readDiscussion = (text) => {
    const unwrapped = text.replace(/-\r?\n(?=\w)/g, "-").replace(/\s+/g, " ");
    const [, year, month, day, hour, minute] = ISSUED.exec(unwrapped) ?? [];
    const [, summary, forecast] = WIND_SECTION.exec(unwrapped) ?? [];
    if (monthIndex(month) < 0 || forecast === undefined) {
        throw new Error("The reply is not a complete forecast discussion");
    }
    const issuedAt = Date.UTC(year, monthIndex(month), day, hour, minute);

    const [seen, coming] = [summary, forecast].map(streamSentences);
    const holes = [...seen, ...coming].map((description, i) => ({
        id: `${issuedAt}-${i}`,
        time: issuedAt,
        description,
        forecast: i >= seen.length
    }));
    const expected = coming.flatMap((description) => {
        const span = streamSpan(description, issuedAt);
        return span ? [{ ...span, description }] : [];
    });
    return { data: { issuedAt, holes, expected }, dropped: 0 };
};
