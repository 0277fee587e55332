module.exports = {
    presets: ["babel-preset-expo"],
    // Metro handles import() itself; jest needs it turned into require()
    env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } }
};
