import { defineConfig } from "vitest/config";

/** These replace a module or a global before the code under test loads, so each needs its own modules. */
const ISOLATED_UNIT_TESTS = [
	"src/components/subtitles/**/*.test.ts",
	"src/formats/text/decode-text.test.ts",
];

const PROJECTS = [
	// The app keeps no state in modules, and loading them again for each file takes longer than the tests.
	{
		name: "unit",
		include: ["{src,dev}/**/*.test.ts"],
		exclude: ISOLATED_UNIT_TESTS,
		isolate: false,
	},
	{ name: "unit-isolated", include: ISOLATED_UNIT_TESTS },
	{ name: "interop", include: ["test/interop/**/*.test.ts"] },
	{ name: "corpus", include: ["test/corpus/**/*.test.ts"] },
];

export default defineConfig({
	resolve: { tsconfigPaths: true },
	test: {
		maxWorkers: "100%",
		testTimeout: 120_000,
		hookTimeout: 120_000,
		// The default of 1 s expires on a busy machine. `vi.waitFor` has no such setting, so tests avoid it.
		expect: { poll: { interval: 1, timeout: 30_000 }, requireAssertions: true },
		restoreMocks: true,
		setupFiles: ["test/restore-timers.ts"],
		projects: PROJECTS.map((test) => ({ extends: true as const, test })),
	},
});
