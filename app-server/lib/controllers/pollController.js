import { dueForRegistration } from "@aurora/core";
import { setImmediate as breathe } from "node:timers/promises";

// One page is one transaction of some tens of milliseconds, and requests run in between
const PAGE_SIZE = 2000;

/** The job that fetches the feeds and queues every alert that is due, ahead of any sending. */
export const createPoller = (context, delivery) => {
    const { database, registrations, alerts, feeds, channels, clock, log } = context;

    const queuePage = database.transaction((page, events, now) => {
        let count = 0;
        for (const { registration, ledger } of page) {
            if (!channels[registration.platform]) continue;
            for (const event of dueForRegistration(events, registration, ledger, now)) {
                alerts.queue(registration, event, now);
                count++;
            }
        }
        return count;
    });

    return async () => {
        const events = await feeds.poll();
        const [now, started] = [clock(), performance.now()];
        let queued = 0;
        await delivery.holdDuring(async () => {
            for (const page of registrations.reachablePages(PAGE_SIZE)) {
                queued += queuePage(page, events, now);
                await breathe();
            }
        });
        const ms = Math.round(performance.now() - started);
        log.info({ events: events.map(({ key }) => key), queued, ms }, "Polled");
    };
};
