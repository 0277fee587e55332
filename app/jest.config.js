// A phone in a zone that changes its clocks
process.env.TZ = "Europe/London";

// Dependencies that ship only as ES modules
const ES_MODULES =
    "@reduxjs|immer|react-redux|d3-|internmap|delaunator|robust-predicates|satellite.js";

const project = (os) => {
    const preset = require(`jest-expo/${os}/jest-preset`);
    const [ignore, ...rest] = preset.transformIgnorePatterns;
    return {
        preset: `jest-expo/${os}`,
        displayName: os,
        testMatch: ["<rootDir>/test/**/*.test.js"],
        transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
        transformIgnorePatterns: [ignore.replace("(?!(", `(?!(${ES_MODULES}|`), ...rest],
        setupFilesAfterEnv: ["./test/support/setup.js"]
    };
};

// The first render compiles the whole app
module.exports = { projects: [project("ios"), project("android")], testTimeout: 180000 };
