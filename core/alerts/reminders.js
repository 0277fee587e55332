import { DAY, HOUR } from "../units.js";
import { isQuiet, outsideQuiet } from "./quietHours.js";

/** iOS keeps only the 64 soonest of an app's scheduled notifications. */
const MAX_REMINDERS = 60;

const NOTICE_MS = HOUR;

// What was known weeks ago need wake nobody, so it is announced the evening before
const SLEEP = { quietStart: "21:01", quietEnd: "08:00" };

/** When to announce a view. One held by quiet hours goes before them if it would be over. */
const remindAt = (view, hours, offsetAt) => {
    const time = outsideQuiet(SLEEP, view.start - NOTICE_MS, offsetAt, -1);
    if (!isQuiet(hours, time, offsetAt)) return time;
    const after = outsideQuiet(hours, time, offsetAt);
    return after < view.end ? after : outsideQuiet(hours, time, offsetAt, -1);
};

// Places far apart see one event up to a day apart
const isSameEvent = (first, second) =>
    first.subject === second.subject &&
    first.start - DAY < second.end &&
    second.start - DAY < first.end;

/**
 * The reminders to schedule, soonest first, and the ones already `sent` that still matter.
 * Each is `{ key, subject, start, end, time, title, body, url }`. An event gets one, from the
 * first place that sees it, and none if the `previous` plan has announced it already.
 *
 * @param sightings `{ name, notices }` for each place, from `findSkyNotices`.
 */
export const planReminders = ({
    sightings,
    previous,
    hours,
    now,
    offsetAt,
    formatTime
}) => {
    const notices = sightings.flatMap(({ name, notices: found }) =>
        found.map((notice) => ({ name, ...notice }))
    );
    const sent = previous.filter(({ time, end }) => time <= now && end + DAY > now);
    const planned = [];
    for (const { name, views, ...event } of notices) {
        if ([...sent, ...planned].some((other) => isSameEvent(event, other))) continue;
        const view = views.find((each) => remindAt(each, hours, offsetAt) > now);
        if (!view) continue;
        const time = remindAt(view, hours, offsetAt);
        planned.push({
            ...event,
            key: `${event.subject}-${time}`,
            time,
            title: view.title,
            body: `${name}, from ${formatTime(view.start, time)}: ${view.detail}`
        });
    }
    planned.sort((a, b) => a.time - b.time);
    return { sent, planned: planned.slice(0, MAX_REMINDERS) };
};
