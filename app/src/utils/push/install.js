import { randomUUID } from "expo-crypto";

import { readDocuments, updateDocument } from "../storage/documents";

/** This install's `{ installId, secret }`, made at random when first needed. */
export const readInstall = () =>
    updateDocument(
        "install",
        (saved) => saved ?? { installId: randomUUID(), secret: randomUUID() }
    );

/** The ids of the places that the backend may hold. */
export const readRegisteredPlaces = async () =>
    (await readDocuments()).registeredPlaces ?? [];

export const saveRegisteredPlaces = (ids) =>
    updateDocument("registeredPlaces", () => ids);
