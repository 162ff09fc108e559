import { defineConfig } from "vitest/config";

export default defineConfig({
	resolve: { tsconfigPaths: true },
	test: {
		projects: [
			{
				extends: true,
				test: {
					name: "unit",
					include: ["{src,dev}/**/*.test.ts"],
					testTimeout: 60_000,
				},
			},
		],
	},
});
