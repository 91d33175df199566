import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import importPlugin from "eslint-plugin-import";
import globals from "globals";

/** Each layer may import only from the layers after it. */
const downward = (root, layers) =>
	layers.slice(1).map((layer, index) => ({
		target: layer.map((part) => `${root}/${part}`),
		from: layers
			.slice(0, index + 1)
			.flat()
			.map((part) => `${root}/${part}`),
		message: "Imports run only downward: see docs/architecture.md.",
	}));

const zones = [
	...downward("server", [["commands"], ["app.js"], ["features"], ["platform"]]),
	...downward("mobile", [
		["app"],
		["components/screens"],
		["components"],
		["hooks"],
		["services"],
		["src", "utils"],
	]).map((zone) =>
		// components/ holds the screens too, and they may import each other's parts.
		zone.target[0] === "mobile/components"
			? { ...zone, target: "mobile/components/!(screens)/**" }
			: zone,
	),
	{ target: "mobile/components/ui", from: "mobile/components", except: ["./ui"] },
	{ target: "mobile/components/ui", from: ["mobile/hooks", "mobile/services"] },
	{ target: "mobile", from: "server" },
	{ target: "server", from: "mobile" },
	{ target: "domain", from: ["server", "mobile"] },
];

const restrictedSyntax = (...rules) => [
	"error",
	...rules.map(([selector, message]) => ({ selector, message })),
];

export default [
	{ ignores: ["mobile/dist", "mobile/android", "mobile/ios", "**/.expo", "data", "demo-data"] },
	js.configs.recommended,
	...expo.map((config) => ({ ...config, files: ["mobile/**/*.{js,jsx}"] })),
	{
		ignores: ["mobile/**"],
		plugins: { import: importPlugin },
		languageOptions: { ecmaVersion: "latest" },
	},
	{ ignores: ["mobile/**", "domain/**"], languageOptions: { globals: globals.node } },
	{
		files: ["domain/**/*.test.js", "mobile/*.js", "mobile/tests/**"],
		languageOptions: { globals: globals.node },
	},
	// Tool configuration and Jest's mock factories are CommonJS.
	{
		files: ["mobile/*.js", "mobile/tests/**"],
		rules: { "@typescript-eslint/no-require-imports": "off" },
	},
	{ files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
	{ files: ["mobile/tests/**"], languageOptions: { globals: globals.jest } },
	{
		files: ["**/*.{js,jsx}"],
		settings: { "import/ignore": ["node_modules"] },
		rules: {
			eqeqeq: ["error", "smart"],
			"no-unused-vars": ["error", { ignoreRestSiblings: true }],
			"prefer-const": "error",
			"import/named": "error",
			"import/export": "error",
			"import/no-cycle": ["error", { ignoreExternal: true }],
			"import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones }],
		},
	},
	{
		files: ["domain/**", "server/features/**"],
		ignores: ["**/*.test.js"],
		rules: {
			"no-restricted-syntax": restrictedSyntax(
				["NewExpression[callee.name='Date'][arguments.length=0]", "Take the time from the clock."],
				[
					"MemberExpression[object.name='Date'][property.name='now']",
					"Take the time from the clock.",
				],
			),
		},
	},
	{
		files: ["mobile/{app,components,hooks}/**"],
		rules: {
			"no-restricted-syntax": restrictedSyntax(
				["Literal[value=/^#[0-9a-fA-F]{3,8}$|^rgba?\\(/]", "Colours come from the theme."],
				["JSXText[value=/[A-Za-z가-힣]/]", "Text comes from i18next."],
			),
		},
	},
];
