import { runExpo } from "./expo.js";

process.exitCode = await runExpo(["start", ...process.argv.slice(2)]);
