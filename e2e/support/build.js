// Exports the web build that the browser tests and benchmarks drive. Its feeds are at a
// relative address, so one build serves any port.
import { runExpo } from "../../scripts/expo.js";

process.exitCode = await runExpo(["export", "-p", "web", "--output-dir", "dist/web"], {
    FEEDS_URL: "/feeds",
    BACKEND_URL: ""
});
