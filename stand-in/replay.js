import { readFileSync, readdirSync, statSync } from "node:fs";
import { basename, join } from "node:path";

/**
 * Finds captured replies among files and folders. A capture is named after its feed's file,
 * perhaps with a date, as in `ovation_aurora_latest.2026-08-21.json`. Of several, the last
 * by name is served.
 */
export const openCaptures = (paths) => {
    const files = paths
        .flatMap((path) =>
            statSync(path).isDirectory()
                ? readdirSync(path, { recursive: true }).map((name) => join(path, name))
                : [path]
        )
        .sort();
    return (name) => {
        const file = files.findLast((path) => basename(path).startsWith(`${name}.`));
        return file && readFileSync(file);
    };
};
