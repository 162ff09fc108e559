import { screen, within } from "@testing-library/react-native";
import { saveProgress } from "~/domain/playback/save-progress";
import { createTestContext } from "../factories/context";
import { addFakeSeries } from "../factories/series";
import { renderApp } from "./render-app";
import { pressByRole } from "./screen-actions";

const LONG_SEASON_KEYS = Array.from({ length: 1000 }, (_, index) => `S2E${index + 1}`);

async function renderSeries(episodeKeys: string[], watchedKey?: string) {
	const context = await createTestContext();
	const { series, itemsByKey } = await addFakeSeries(context, episodeKeys);
	if (watchedKey) {
		await saveProgress(context, itemsByKey[watchedKey], { positionSec: 600, durationSec: 600 });
	}
	await renderApp(context, `/(sources)/series/${series.id}`);
}

describe("Series", () => {
	it("orders the seasons by number, with specials last", async () => {
		await renderSeries(["S10E1", "S2E1", "S1E1", "S0E1", "E7"]);

		const chips = await screen.findAllByRole("radio");

		expect(chips.map((chip) => within(chip).getByText(/./).props.children)).toEqual([
			"Season 1",
			"Season 2",
			"Season 10",
			"Other episodes",
			"Specials",
		]);
	});

	it("lists the episodes of the selected season", async () => {
		await renderSeries(["S1E1", "E7"]);

		await pressByRole("radio", "Other episodes");

		expect(await screen.findByTestId("episode-row")).toHaveTextContent(/7\. E7/);
	});

	it("opens a long season at Next up", async () => {
		await renderSeries(["S1E1", ...LONG_SEASON_KEYS], "S2E900");

		const [, secondRow] = await screen.findAllByTestId("episode-row");

		expect(secondRow).toHaveTextContent(/^Next up901\./);
	});

	it("shows the earlier episodes on request", async () => {
		await renderSeries(LONG_SEASON_KEYS, "S2E900");

		await pressByRole("button", "Show 899 earlier episodes");

		expect(await screen.findByText("1. S2E1")).toBeOnTheScreen();
	});

	it("renders only the visible part of a long season", async () => {
		await renderSeries(LONG_SEASON_KEYS);

		expect((await screen.findAllByTestId("episode-row")).length).toBeLessThan(50);
	});

	it("marks the whole series as watched after a confirmation", async () => {
		await renderSeries(["S1E1", "S1E2"]);

		await pressByRole("button", "More options for Show");
		await pressByRole("button", "Mark as watched");
		await screen.findByText("This replaces your progress in every episode.");
		await pressByRole("button", "Mark as watched");

		expect(await screen.findByText("1 season • Watched")).toBeOnTheScreen();
	});

	it("says that a series has no episodes", async () => {
		await renderSeries([]);

		expect(await screen.findByText("No episodes")).toBeOnTheScreen();
	});
});
