/** The `{ start, end }` spans that two ordered lists of spans have in common. */
export const overlapSpans = (first, second) =>
    first
        .flatMap((a) =>
            second.map((b) => ({
                start: Math.max(a.start, b.start),
                end: Math.min(a.end, b.end)
            }))
        )
        .filter((span) => span.end > span.start);

/** The milliseconds that a list of spans covers. */
export const spanTotal = (spans) =>
    spans.reduce((total, span) => total + span.end - span.start, 0);
