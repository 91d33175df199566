import fs from "node:fs";
import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import importPlugin from "eslint-plugin-import";
import globals from "globals";
import { LAYERS } from "./layers.js";

/** The folders of `mobile/` that hold no code of the app's. */
const NOT_LAYERS = /^(\..*|android|assets|dist|ios|node_modules|public|tests)$/;

/** One rule for each folder: it may not import from its own row, or from a row above. */
function downward([root, rows]) {
	const unplaced = fs
		.readdirSync(new URL(root, import.meta.url), { withFileTypes: true })
		.filter((entry) => entry.isDirectory() && !NOT_LAYERS.test(entry.name))
		.find((folder) => !rows.flat().includes(folder.name));
	if (unplaced) throw new Error(`Give ${root}/${unplaced.name} its place in layers.js.`);
	return rows
		.flatMap((row, index) =>
			row.map((folder) => ({
				target: `${root}/${folder}`,
				from: rows
					.slice(0, index + 1)
					.flat()
					.filter((other) => other !== folder)
					.map((other) => `${root}/${other}`),
				message: "Imports run only downward: see layers.js.",
			})),
		)
		.filter((zone) => zone.from.length > 0);
}

const zones = [
	...Object.entries(LAYERS).flatMap(downward),
	{ target: "mobile/components/ui", from: ["mobile/hooks", "mobile/services"] },
	{ target: "mobile", from: "server" },
	{ target: "server", from: "mobile" },
	{ target: "domain", from: ["server", "mobile"] },
];

const restrictedSyntax = (...rules) => [
	"error",
	...rules.map(([selector, message]) => ({ selector, message })),
];

const hasOption = (name) => `:has(> ObjectExpression:has(> Property[key.name='${name}']))`;
const NAME_THE_TOPICS = "A write names the topics that it `changes`: see domain/topics.js.";

export default [
	{ ignores: ["mobile/dist", "mobile/android", "mobile/ios", "**/.expo", "data", "demo-data"] },
	js.configs.recommended,
	// Expo's rules for TypeScript are left out, since they turn off checks such as no-undef.
	...expo
		.filter(({ files }) => !files?.includes("**/*.ts"))
		.map((config) => ({ ...config, files: ["mobile/**/*.{js,jsx}"] })),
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
	{ files: ["tests/browser/**", "bench/**"], languageOptions: { globals: globals.browser } },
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
	// A feature's test may set its scene with any other feature.
	{ files: ["server/features/**/*.test.js"], rules: { "import/no-restricted-paths": "off" } },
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
				["Literal[value='data:changed']", "Name what changed, with tellChanged."],
				[
					"CallExpression[callee.property.name='code'][arguments.0.value=201]",
					"A create takes an Idempotency-Key: use `creating`, from platform/idempotency.js.",
				],
			),
		},
	},
	{
		files: ["mobile/{app,components,hooks}/**"],
		rules: {
			"no-restricted-imports": [
				"error",
				{ name: "react-i18next", message: "Use src/locales/useTranslation, which costs less." },
			],
			"no-restricted-syntax": restrictedSyntax(
				["Literal[value=/^#[0-9a-fA-F]{3,8}$|^rgba?\\(/]", "Colours come from the theme."],
				["JSXText[value=/[A-Za-z가-힣]/]", "Text comes from i18next."],
				[`CallExpression[callee.name='useAction']:not(${hasOption("changes")})`, NAME_THE_TOPICS],
				[
					`CallExpression[callee.name='useSchemaForm']${hasOption("save")}:not(${hasOption("changes")})`,
					NAME_THE_TOPICS,
				],
			),
		},
	},
];
