import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";

const cli = createRequire(import.meta.url).resolve("expo/bin/cli");

/**
 * Runs Expo's command line in the app's folder and resolves to its exit code. It runs
 * offline, so that it needs no Expo account and contacts none of Expo's services.
 */
export const runExpo = async (args, settings = {}, stdio = "inherit") => {
    const child = spawn(process.execPath, [cli, ...args], {
        cwd: new URL("../app", import.meta.url),
        env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env, ...settings },
        stdio
    });
    process.once("SIGTERM", () => child.kill());
    const [code] = await once(child, "exit");
    return code ?? 1;
};
