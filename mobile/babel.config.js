// Metro puts off running a module until one of its names is used, but not for a default import,
// which is how components are imported. Without this, launch would run nearly the whole app.
const lazyImports = {
	test: (file = "") => !file.includes("node_modules"),
	plugins: [["@babel/plugin-transform-modules-commonjs", { lazy: () => true }]],
};

// Jest runs CommonJS, where the lazily loaded screens' import() must become require().
const forJest = { plugins: ["@babel/plugin-transform-dynamic-import"] };

module.exports = (api) => ({
	presets: ["babel-preset-expo"],
	overrides: [api.env("test") ? forJest : lazyImports],
});
