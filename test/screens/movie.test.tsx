import { screen } from "@testing-library/react-native";
import { updateSource } from "~/database/source-repository";
import { saveProgress } from "~/domain/playback/save-progress";
import { createTestContext } from "../factories/context";
import { createSourceContext, createSourceItem } from "../factories/sources";
import { renderApp } from "./render-app";
import { pressByRole } from "./screen-actions";

const MOVIE = createSourceItem("The Narrows", {
	kind: "movie",
	year: 2021,
	durationSec: 4920,
	overview: "Two surveyors follow a dry river.",
	formats: [
		{
			container: "mkv",
			width: 3840,
			height: 1600,
			videoCodec: "hevc",
			audioTracks: [{ codec: "eac3", language: "eng", channelCount: 6 }],
			sizeBytes: 14_200_000_000,
		},
	],
});

async function createMovie() {
	const { context, source, client, itemsByKey } = await createSourceContext([MOVIE]);
	return { context, source, client, movie: itemsByKey[MOVIE.key] };
}

describe("Movie Detail", () => {
	it("opens from a poster with the movie's metadata", async () => {
		const { context, source } = await createMovie();
		await renderApp(context, `/(sources)/library/${source.id}`);

		await pressByRole("button", /^The Narrows,/);

		expect(await screen.findByText("2021 • 1h 22m • NAS")).toBeOnTheScreen();
		expect(screen.getByText("Two surveyors follow a dry river.")).toBeOnTheScreen();
		expect(screen.getByText("4K • HEVC")).toBeOnTheScreen();
		expect(screen.getByText("MKV • 14.2 GB • English 5.1")).toBeOnTheScreen();
	});

	it("offers to resume a started movie", async () => {
		const { context, movie } = await createMovie();
		await saveProgress(context, movie, { positionSec: 3840, durationSec: 4920 });

		await renderApp(context, `/(sources)/movie/${movie.id}`);

		expect(await screen.findByRole("button", { name: "Resume • 18 min left" })).toBeEnabled();
	});

	it("marks the movie as watched", async () => {
		const { context, movie } = await createMovie();
		await renderApp(context, `/(sources)/movie/${movie.id}`);

		await pressByRole("button", "Mark as watched");

		expect(await screen.findByRole("button", { name: "Mark as unwatched" })).toBeOnTheScreen();
	});

	it("disables Play while the source is unreachable", async () => {
		const { context, source, client, movie } = await createMovie();
		client.mode = "unreachable";
		await updateSource(context.database, source.id, { status: "unreachable" });

		await renderApp(context, `/(sources)/movie/${movie.id}`);

		expect(await screen.findByRole("button", { name: "Play" })).toBeDisabled();
	});

	it("shows an error for an unknown mediaId", async () => {
		await renderApp(await createTestContext(), "/(sources)/movie/unknown");

		expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
	});
});
