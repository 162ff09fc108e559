import { globSync } from "node:fs";
import { buildSync } from "esbuild";
import { describe, expect, it } from "vitest";

/** The router loads the routes through `require.context`, which esbuild does not follow. */
const ENTRY_PATHS = ["index.ts", ...globSync("src/app/**/*.tsx")];

const DEFERRED_MODULE_PREFIXES = [
	"@shopify/react-native-skia",
	"jschardet",
	"@exodus/bytes/encoding",
	"react-native-quick-crypto",
	"react-native-tcp-socket",
	"src/sources/smb/protocol/",
];

const { inputs: sourceFiles } = buildSync({
	entryPoints: ENTRY_PATHS,
	bundle: true,
	packages: "external",
	metafile: true,
	outdir: "dist",
	write: false,
}).metafile;

/** Follows `import` statements, but neither `import()` nor `require`, which run on first use. */
function listLaunchModules(): string[] {
	const modulePaths = new Set(ENTRY_PATHS);
	for (const modulePath of modulePaths) {
		for (const { kind, path } of sourceFiles[modulePath]?.imports ?? []) {
			if (kind === "import-statement") {
				modulePaths.add(path);
			}
		}
	}
	return [...modulePaths];
}

describe("the modules evaluated at launch", () => {
	it.each(DEFERRED_MODULE_PREFIXES)("exclude %s", (prefix) => {
		const importedModules = Object.values(sourceFiles).flatMap(({ imports }) => imports);

		expect(importedModules.some(({ path }) => path.startsWith(prefix))).toBe(true);
		expect(listLaunchModules().filter((path) => path.startsWith(prefix))).toEqual([]);
	});

	// Metro does no tree shaking, so such an index evaluates hundreds of modules.
	it.each(["date-fns", "iconsax-react-nativejs"])("exclude the index of %s", (packageName) => {
		expect(listLaunchModules()).not.toContain(packageName);
	});
});
