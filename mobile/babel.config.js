module.exports = {
	presets: ["babel-preset-expo"],
	// Jest runs CommonJS, where the lazily loaded screens' import() must become require().
	env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
