import dotenv from "dotenv";
import pino from "pino";

import { startServer } from "./lib/server.js";
import { readSettings } from "./lib/settings.js";

dotenv.config({ path: new URL(".env", import.meta.url), quiet: true });

try {
    const server = await startServer(readSettings(process.env), pino());
    for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, server.stop);
} catch (error) {
    console.error(`The server did not start: ${error.message}`);
    process.exit(1);
}
