import { test as baseTest, expect } from "@playwright/test";
import { TouchInput } from "./touch-input";

interface Fixtures {
	touch: TouchInput;
	/** A console error fails the test unless it matches a pattern pushed here. */
	expectedErrors: RegExp[];
}

export const test = baseTest.extend<Fixtures>({
	touch: async ({ page }, use) => use(new TouchInput(await page.context().newCDPSession(page))),
	expectedErrors: [
		async ({ page }, use) => {
			const messages: string[] = [];
			const patterns: RegExp[] = [];
			page.on("pageerror", (error) => messages.push(error.stack ?? error.message));
			page.on("console", (message) => message.type() === "error" && messages.push(message.text()));

			await use(patterns);

			expect(
				messages.filter((message) => !patterns.some((pattern) => pattern.test(message))),
			).toEqual([]);
		},
		{ auto: true },
	],
});

export { expect };
