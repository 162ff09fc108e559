import { screen, waitFor } from "@testing-library/react-native";
import { listBookmarks } from "~/database/bookmark-repository";
import { addBookmark } from "~/domain/bookmarks/bookmarks";
import { createTestContext } from "../factories/context";
import { importVideo } from "../factories/imports";
import { renderApp } from "./render-app";
import { renderPlayer } from "./render-player";
import { enterText, pressByRole } from "./screen-actions";

/** Opens the Player's bookmark sheet for a video with the bookmark "Sunrise" at 0:12. */
async function openBookmarks() {
	const context = await createTestContext();
	const { id: mediaId } = await importVideo(context);
	await addBookmark(context, { mediaId, name: "Sunrise", timeSec: 12 });
	const engine = await renderPlayer(context, mediaId, 300);
	await pressByRole("button", "Bookmark");
	return { engine, listStored: () => listBookmarks(context.database, mediaId) };
}

async function submitName(name: string) {
	await enterText("Name", name);
	await pressByRole("button", "Save");
}

describe("Bookmarks", () => {
	it.each([
		["   ", "Enter a name"],
		["x".repeat(61), "Use 60 characters or fewer"],
	])("show an inline error for the name %j", async (name, expectedError) => {
		await openBookmarks();
		await pressByRole("button", "Add bookmark at 5:00");

		await submitName(name);

		expect(await screen.findByText(expectedError)).toBeOnTheScreen();
	});

	it("play from their time", async () => {
		const { engine } = await openBookmarks();

		await pressByRole("button", /^Sunrise/);

		expect(engine.getSnapshot()).toMatchObject({ positionSec: 12, isPaused: false });
	});

	it("open the Player at 0:12, although resuming ignores the first 30 s", async () => {
		const context = await createTestContext();
		const item = await importVideo(context);

		await renderApp(context, `/player/${item.id}?startPositionSec=12`);

		await waitFor(() =>
			expect(context.engines[0]?.loadRequests).toMatchObject([{ startPositionSec: 12 }]),
		);
	});

	it("can be renamed", async () => {
		const { listStored } = await openBookmarks();
		await pressByRole("button", "More options for Sunrise");
		await pressByRole("button", "Rename");

		await submitName("Dawn");

		expect(await listStored()).toMatchObject([{ name: "Dawn" }]);
	});

	it("can be deleted", async () => {
		const { listStored } = await openBookmarks();
		await pressByRole("button", "More options for Sunrise");
		await pressByRole("button", "Delete");

		await pressByRole("button", "Delete bookmark");

		expect(await listStored()).toEqual([]);
	});
});
