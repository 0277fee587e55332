module.exports = {
    presets: ["babel-preset-expo"],
    env: {
        // Bundles only the Paper components that are used
        production: { plugins: ["react-native-paper/babel"] },
        // Metro handles import() itself; jest needs it turned into require()
        test: { plugins: ["@babel/plugin-transform-dynamic-import"] }
    }
};
