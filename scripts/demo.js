// Runs the app on the stand-in's made-up feeds.
import { startStandIn } from "../stand-in/index.js";
import { standInOptions } from "../stand-in/options.js";
import { runExpo } from "./expo.js";

const standIn = await startStandIn(standInOptions("storm"));
console.log(
    `Demo data (${standIn.scenario}) from ${standIn.url}. Press w for the web preview.`
);
process.exitCode = await runExpo(["start"], { FEEDS_URL: standIn.url });
standIn.close();
