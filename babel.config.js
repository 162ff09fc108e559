module.exports = {
	presets: ["babel-preset-expo"],
	plugins: [["react-native-unistyles/plugin", { root: "src" }]],
	// Jest runs modules as CommonJS, where it cannot evaluate `import()`.
	env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
