// Exports the web build that the browser tests and benchmarks drive. Its feeds and backend are at
// relative addresses, so one build serves any port.
import { runExpo } from "../../scripts/expo.js";

process.exitCode = await runExpo(["export", "-p", "web", "--output-dir", "dist/web"], {
    FEEDS_URL: "/feeds",
    BACKEND_URL: "/backend"
});
