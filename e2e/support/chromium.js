import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { chromium } from "playwright-core";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Launches the Chromium named by the CHROMIUM setting, or else the one on PATH. */
export const launchChromium = () => {
    const executablePath =
        process.env.CHROMIUM ??
        process.env.PATH.split(delimiter)
            .flatMap((folder) => NAMES.map((name) => join(folder, name)))
            .find(existsSync);
    if (!executablePath)
        throw new Error("Install Chromium, or set CHROMIUM to its path.");
    return chromium.launch({
        executablePath,
        // Nothing but loopback may be reached
        args: [
            "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
            "--disable-quic"
        ]
    });
};
