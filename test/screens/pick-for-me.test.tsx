import { screen } from "@testing-library/react-native";
import { storeProgress } from "../factories/progress";
import { createSourceContext, createSourceItem } from "../factories/sources";
import { renderApp } from "./render-app";
import { enterText, pressByRole } from "./screen-actions";

function createMovies(...lengthsMinutes: number[]) {
	const movies = lengthsMinutes.map((minutes) =>
		createSourceItem(`Movie ${minutes}`, { kind: "movie", durationSec: minutes * 60 }),
	);
	return createSourceContext(movies);
}

async function submitCustomBudget(text: string): Promise<void> {
	await pressByRole("radio", "Custom");
	await enterText("Minutes", text);
	await pressByRole("button", "Show picks");
}

describe("Pick for me", () => {
	it("opens with the time chosen on Home", async () => {
		await renderApp((await createMovies(82)).context);

		await pressByRole("button", "90 min");

		expect(await screen.findByText("Fits in 82 of your 90 min")).toBeOnTheScreen();
	});

	it("states the time left of a started movie", async () => {
		const { context, itemsByKey } = await createMovies(100);
		await storeProgress(context, itemsByKey["Movie 100"], { positionSec: 82 * 60 });

		await renderApp(context, "/pick");

		expect(await screen.findByText("Resume: 18 min left")).toBeOnTheScreen();
	});

	it("shows the next picks after a re-roll", async () => {
		await renderApp((await createMovies(10, 20, 30, 40)).context, "/pick");

		await pressByRole("button", "Show me others");

		expect(await screen.findByText("Movie 10")).toBeOnTheScreen();
	});

	it("applies the shortest time that fits when nothing does", async () => {
		await renderApp((await createMovies(100)).context, "/pick");

		await pressByRole("button", "Try 100 min");

		expect(await screen.findByText("Fits in 100 of your 100 min")).toBeOnTheScreen();
	});

	it("explains a library without candidates", async () => {
		await renderApp((await createMovies()).context, "/pick");

		expect(await screen.findByText("Nothing to pick right now")).toBeOnTheScreen();
	});

	it.each([
		["120", "Fits in 100 of your 120 min"],
		["601", "Enter a whole number from 5 to 600"],
	])("answers the custom time %s with %j", async (text, expectedText) => {
		await renderApp((await createMovies(100)).context, "/pick");

		await submitCustomBudget(text);

		expect(await screen.findByText(expectedText)).toBeOnTheScreen();
	});
});
