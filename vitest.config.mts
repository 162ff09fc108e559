import { defineConfig } from "vitest/config";

const TEST_FILES = {
	unit: "{src,dev}/**/*.test.ts",
	interop: "test/interop/**/*.test.ts",
	corpus: "test/corpus/**/*.test.ts",
};

export default defineConfig({
	resolve: { tsconfigPaths: true },
	test: {
		maxWorkers: "100%",
		testTimeout: 120_000,
		hookTimeout: 120_000,
		projects: Object.entries(TEST_FILES).map(([name, pattern]) => ({
			extends: true as const,
			test: { name, include: [pattern] },
		})),
	},
});
