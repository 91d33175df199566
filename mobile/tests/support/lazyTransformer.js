// Reanimated's stand-in imports the whole library for a few constants. Compiled with lazy imports, it
// loads only what it uses, which saves a third of the time that Jest spends compiling.
const babelJest = require("babel-jest");

exports.createTransformer = ({ platform }) =>
	babelJest.createTransformer({
		caller: { name: "metro", bundler: "jest", platform },
		presets: [["babel-preset-expo", { lazyImports: () => true }]],
	});
