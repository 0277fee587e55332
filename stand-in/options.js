import { parseArgs } from "node:util";

/** The stand-in's options from the command line: `[scenario] [--replay folder] [--port n]`. */
export const standInOptions = (defaultScenario) => {
    const { values, positionals } = parseArgs({
        options: {
            replay: { type: "string", multiple: true },
            port: { type: "string", default: "8790" }
        },
        allowPositionals: true
    });
    return {
        scenario: positionals[0]?.toLowerCase() ?? defaultScenario,
        replay: values.replay,
        port: Number(values.port)
    };
};
