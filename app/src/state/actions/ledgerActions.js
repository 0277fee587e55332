import { hasFired, mergeLedgers } from "@aurora/core";

import { readDocuments, updateDocument } from "@/utils/storage/documents";

import { noteFirings } from "./rulesActions";

/** Merges a ledger into the stored one, and resolves to the result. */
export const mergeIntoLedger = (fired) => async (dispatch) => {
    const ledger = await updateDocument("alertLedger", (saved) =>
        mergeLedgers([saved, fired], Date.now())
    );
    await dispatch(noteFirings(Object.entries(ledger)));
    return ledger;
};

/** Records alerts that the user has been shown. A reminder has no `firedAt`, and is left out. */
export const recordAlerts = (alerts) =>
    mergeIntoLedger(
        Object.fromEntries(
            alerts
                .filter(({ firedAt }) => firedAt)
                .map(({ key, firedAt }) => [key, firedAt])
        )
    );

/** Whether an arriving alert is news, and not a push for an event announced already. */
export const isNews = async ({ key, firedAt }) => {
    const ledger = (await readDocuments()).alertLedger ?? {};
    return ledger[key] === firedAt || !hasFired(ledger, key, firedAt);
};
