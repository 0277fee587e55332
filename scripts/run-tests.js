// Runs every *.test.js under the given folders with Node's test runner, whose own search
// differs between Node versions.
import { spawnSync } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";

const { values, positionals } = parseArgs({
    options: { concurrency: { type: "string" } },
    allowPositionals: true
});

const files = positionals.filter(existsSync).flatMap((folder) =>
    readdirSync(folder, { recursive: true })
        .filter((name) => name.endsWith(".test.js"))
        .map((name) => join(folder, name))
);

const flags = ["--test", "--test-reporter=spec"];
if (values.concurrency) flags.push(`--test-concurrency=${values.concurrency}`);
process.exitCode =
    spawnSync(process.execPath, [...flags, ...files], { stdio: "inherit" }).status ?? 1;
