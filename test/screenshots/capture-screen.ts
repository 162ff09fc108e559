import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const ACCESSIBILITY_RULES = [
	"aria-command-name",
	"aria-input-field-name",
	"aria-progressbar-name",
	"aria-toggle-field-name",
	"button-name",
	"color-contrast",
	"label",
];

export const OTHER_VIEWPORTS = {
	narrow: { width: 320, height: 568 },
	landscape: { width: 844, height: 390 },
	tablet: { width: 834, height: 1194 },
};

/** A tap during the sheet's slide would scroll its container, and the capture would show it too high. */
export function waitUntilSheetOpens(page: Page): Promise<void> {
	return expect(page.getByRole("dialog")).toBeInViewport({ ratio: 0.99 });
}

/** Writes screenshots until two in a row are equal, which means that images and animations have settled. */
async function saveStableScreenshot(page: Page, path: string): Promise<void> {
	let previousImage: Buffer = Buffer.alloc(0);
	await expect
		.poll(
			async () => {
				const image = await page.screenshot({ path, animations: "disabled" });
				const isStable = image.equals(previousImage);
				previousImage = image;
				return isStable;
			},
			{ intervals: [400] },
		)
		.toBe(true);
}

/** Saves `screenshots/<name>-light.png` and `-dark.png`, and checks both with axe. Pause any video first. */
export async function captureScreen(page: Page, name: string): Promise<void> {
	for (const colorScheme of ["light", "dark"] as const) {
		await page.emulateMedia({ colorScheme });
		await saveStableScreenshot(page, `screenshots/${name}-${colorScheme}.png`);
		// A toast can be fading out during the check. It has the colours of a filled button.
		const { violations } = await new AxeBuilder({ page })
			.exclude("[data-testid=toast]")
			.withRules(ACCESSIBILITY_RULES)
			.analyze();
		expect
			.soft(
				violations.flatMap(({ id, nodes }) => nodes.map((node) => `${name}: ${id}: ${node.html}`)),
			)
			.toEqual([]);
	}
}

export async function captureInEachViewport(page: Page, name: string): Promise<void> {
	await captureScreen(page, name);
	for (const [viewportName, size] of Object.entries(OTHER_VIEWPORTS)) {
		await page.setViewportSize(size);
		await captureScreen(page, `${name}-${viewportName}`);
	}
}
