import { defineConfig } from "@playwright/test";
import { chromiumLaunchOptions } from "./test/e2e/support/chromium";

const port = Number(process.env.PREVIEW_PORT ?? 8190);

export default defineConfig({
	fullyParallel: true,
	forbidOnly: true,
	workers: 2,
	timeout: 120_000,
	expect: { timeout: 30_000 },
	reporter: "list",
	use: {
		baseURL: `http://127.0.0.1:${port}`,
		viewport: { width: 390, height: 844 },
		hasTouch: true,
		isMobile: true,
		actionTimeout: 30_000,
		launchOptions: chromiumLaunchOptions,
		screenshot: "only-on-failure",
	},
	projects: [
		{ name: "e2e", testDir: "test/e2e" },
		{ name: "screenshots", testDir: "test/screenshots", use: { deviceScaleFactor: 2 } },
	],
	webServer: { command: `tsx test/e2e/support/serve-preview.ts ${port}`, port },
});
