import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setFavourite } from "~/domain/library/favourites";
import { setFolderPinned } from "~/domain/library/pinned-folders";
import { storeProgress } from "../factories/progress";
import { createSeriesItems } from "../factories/series";
import { createSourceContext, createSourceItem } from "../factories/sources";
import { renderApp } from "./render-app";
import { expectTileTitles, pressByRole } from "./screen-actions";

async function createLibrary() {
	const { context, source, itemsByKey } = await createSourceContext([
		createSourceItem("Harbour", { kind: "movie", durationSec: 6000 }),
		createSourceItem("Trips", { kind: "folder" }),
		...createSeriesItems("Show", ["S1E1", "S1E2"]),
	]);
	return { context, source, itemsByKey };
}

async function createUsedLibrary() {
	const { context, source, itemsByKey } = await createLibrary();
	await storeProgress(context, itemsByKey.Harbour, { positionSec: 2400 });
	await storeProgress(context, itemsByKey.S1E1, { completed: true });
	await setFolderPinned(context, {
		sourceId: source.id,
		folderId: itemsByKey.Trips.id,
		isPinned: true,
	});
	await setFavourite(context, { mediaId: itemsByKey.Show.id, isFavourite: true });
	return context;
}

async function findHeadings(): Promise<string[]> {
	await screen.findByText("Recently added");
	return screen.getAllByRole("heading").map((heading) => heading.props.children);
}

describe("Home", () => {
	it("omits every empty row except Channels", async () => {
		await renderApp((await createLibrary()).context);

		expect(await findHeadings()).toEqual(["Home", "Channels", "Recently added"]);
	});

	it("shows every row of a library that has been used", async () => {
		await renderApp(await createUsedLibrary());

		expect(await findHeadings()).toEqual([
			"Home",
			"Continue",
			"Next up",
			"Channels",
			"Pinned folders",
			"Favourites",
			"Recently added",
		]);
	});

	it("removes an entry from Continue through its action sheet", async () => {
		await renderApp(await createUsedLibrary());
		await fireEvent(await screen.findByRole("button", { name: /^Harbour, .* left/ }), "longPress");

		await pressByRole("button", "Remove from Continue");

		await waitFor(() => expect(screen.queryByText("Continue")).toBeNull());
	});

	it("removes a series from Next up through its episode's action sheet", async () => {
		await renderApp(await createUsedLibrary());
		await fireEvent(await screen.findByRole("button", { name: /^S1E2, / }), "longPress");

		await pressByRole("button", "Remove from Next up");

		await waitFor(() => expect(screen.queryByText("Next up")).toBeNull());
	});

	it("opens a pinned root folder, whose pin toggle is on", async () => {
		const { context, source } = await createLibrary();
		await setFolderPinned(context, { sourceId: source.id, folderId: null, isPinned: true });
		await renderApp(context);

		await pressByRole("button", new RegExp(`^${source.name}, `));

		expect(await screen.findByRole("button", { name: "Unpin from Home" })).toBeOnTheScreen();
	});

	it.each([
		{ row: "Continue", buttonIndex: 0, expectedTitles: ["Harbour"] },
		{ row: "Favourites", buttonIndex: 1, expectedTitles: ["Show"] },
	])("opens all of $row", async ({ buttonIndex, expectedTitles }) => {
		await renderApp(await createUsedLibrary());

		await fireEvent.press((await screen.findAllByRole("button", { name: "See all" }))[buttonIndex]);

		await expectTileTitles(expectedTitles);
	});
});
