import { test as baseTest, type ConsoleMessage, expect } from "@playwright/test";
import { type StandInHost, startStandInHost } from "~dev/servers/stand-in-host";
import { attachHost } from "./stand-in-host";
import { TouchInput } from "./touch-input";

interface Fixtures {
	touch: TouchInput;
	/** This test's own stand-in servers. With them, the `demo` scenario has remote sources too. */
	host: StandInHost;
	/** A console error fails the test unless it matches a pattern pushed here. */
	expectedErrors: RegExp[];
}

/** Chromium logs every failed request. One to a server is an outcome that the app handles. */
function isAppError(message: ConsoleMessage, previewUrl = ""): boolean {
	const isFailedServerRequest =
		message.text().startsWith("Failed to load resource") &&
		!message.location().url.startsWith(previewUrl);
	return message.type() === "error" && !isFailedServerRequest;
}

export const test = baseTest.extend<Fixtures>({
	host: async ({ page }, use) => {
		const host = await startStandInHost();
		await attachHost(page, host);
		await use(host);
		await host.close();
	},
	touch: async ({ page }, use) => use(new TouchInput(await page.context().newCDPSession(page))),
	expectedErrors: [
		async ({ page, baseURL }, use) => {
			const messages: string[] = [];
			const patterns: RegExp[] = [];
			page.on("pageerror", (error) => messages.push(error.stack ?? error.message));
			page.on(
				"console",
				(message) => isAppError(message, baseURL) && messages.push(message.text()),
			);

			await use(patterns);

			expect(
				messages.filter((message) => !patterns.some((pattern) => pattern.test(message))),
			).toEqual([]);
		},
		{ auto: true },
	],
});

export { expect };
