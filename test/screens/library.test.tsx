import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { listPinnedFolderEntries } from "~/database/pinned-folder-repository";
import { updateSource } from "~/database/source-repository";
import { createTestContext } from "../factories/context";
import { createFolderContext, listItemsOfKind } from "../factories/local-folders";
import { addFakeSource, createSourceContext, createSourceItem } from "../factories/sources";
import { renderApp } from "./render-app";
import { expectTileTitles, pressByRole } from "./screen-actions";

const ITEMS = [
	createSourceItem("Trip", { kind: "folder", path: "Trip" }),
	createSourceItem("10", { durationSec: 5 }),
	createSourceItem("100", { durationSec: 7, parentKey: "Trip" }),
	createSourceItem("2", { durationSec: 9, parentKey: "Trip" }),
];

async function createLibrary(items = ITEMS) {
	const context = await createTestContext();
	const added = await addFakeSource(context, items);
	return { ...added, context, url: `/(sources)/library/${added.source.id}` };
}

async function renderLibrary(items = ITEMS) {
	const library = await createLibrary(items);
	await renderApp(library.context, library.url);
	return library;
}

describe("Library", () => {
	it("sorts by the chosen field", async () => {
		await renderLibrary();

		await pressByRole("button", "Name");
		await pressByRole("radio", "Duration");

		await expectTileTitles(["10", "100", "2"]);
	});

	it("opens a subfolder with its own options", async () => {
		await renderLibrary();

		await pressByRole("radio", "Subfolders");
		await pressByRole("button", "Trip, 2 videos");

		await expectTileTitles(["2", "100"]);
	});

	it("shows only favourites while the star is on", async () => {
		await renderLibrary();
		await fireEvent(await screen.findByRole("button", { name: /^100,/ }), "longPress");
		await pressByRole("button", "Add to favourites");

		await pressByRole("button", "Show only favourites");

		await expectTileTitles(["100"]);
	});

	it("searches the folder", async () => {
		await renderLibrary();

		await pressByRole("button", "Search this folder");
		await fireEvent.changeText(screen.getByRole("searchbox"), "10");

		await expectTileTitles(["10", "100"]);
	});

	it("opens the Swipe Feed for Play all in a folder of home videos", async () => {
		await renderLibrary();

		await pressByRole("button", "Play all");

		expect(await screen.findByText("1 of 3")).toBeOnTheScreen();
	});

	it("queues the videos in natural order for Play all in a mixed folder", async () => {
		const movie = createSourceItem("11", { kind: "movie" });
		const { context, itemsByKey } = await renderLibrary([...ITEMS, movie]);

		await pressByRole("button", "Play all");

		const expectedIds = ["2", "10", "11", "100"].map((key) => itemsByKey[key].id);
		await waitFor(() => expect([...context.playbackQueues.values()]).toEqual([expectedIds]));
	});

	it("says that an empty folder has nothing to play", async () => {
		await renderLibrary([]);

		await pressByRole("button", "Play all");

		expect(await screen.findByText("There is nothing to play here")).toBeOnTheScreen();
	});

	it("says why the scan skipped the opened folder", async () => {
		const { context, source, tree } = await createFolderContext(["Private/a.mp4"]);
		const [folder] = await listItemsOfKind(context, "folder");
		tree.errorCodesByPath.set("Private", "forbidden");

		await renderApp(context, `/(sources)/library/${source.id}/${folder.id}`);

		expect(await screen.findByText(/don't have access to “Private”/)).toBeOnTheScreen();
	});

	it("pins the opened folder", async () => {
		const { context, url, itemsByKey } = await createLibrary();
		await renderApp(context, `${url}/${itemsByKey.Trip.id}`);

		await pressByRole("button", "Pin to Home");

		await screen.findByRole("button", { name: "Unpin from Home" });
		expect(await listPinnedFolderEntries(context.database)).toHaveLength(1);
	});

	it("stores the content type chosen in the folder menu", async () => {
		const { context, url, client, itemsByKey } = await createLibrary();
		client.supportsContentTypes = true;
		await renderApp(context, `${url}/${itemsByKey.Trip.id}`);

		await pressByRole("button", "More options for Trip");
		await pressByRole("radio", "Movies");

		await pressByRole("button", "More options for Trip");
		expect(await screen.findByRole("radio", { name: "Movies", checked: true })).toBeOnTheScreen();
	});

	it("lists new videos after Refresh", async () => {
		const { client } = await renderLibrary([]);
		await screen.findByText("No videos here");
		client.items = [createSourceItem("New clip")];

		await pressByRole("button", "Refresh");

		await expectTileTitles(["New clip"]);
	});

	it("lists the videos of an unreachable source as unavailable", async () => {
		const { context, url, source, client } = await createLibrary();
		client.mode = "unreachable";
		await updateSource(context.database, source.id, { status: "unreachable" });

		await renderApp(context, url);

		expect(await screen.findAllByRole("button", { name: /Unavailable$/ })).toHaveLength(3);
	});
});

describe("Search", () => {
	async function searchTwoSources(searchText: string) {
		const { context } = await createSourceContext([
			createSourceItem("Café"),
			createSourceItem("Beach"),
		]);
		await addFakeSource(context, [createSourceItem("Le CAFE")]);
		await renderApp(context, "/search");
		await fireEvent.changeText(await screen.findByRole("searchbox"), searchText);
	}

	it("lists the matches of all sources", async () => {
		await searchTwoSources("cafe");

		await expectTileTitles(["Café", "Le CAFE"]);
	});

	it("names the text that matched nothing", async () => {
		await searchTwoSources("<b>&%");

		expect(await screen.findByText(/^Nothing matches “<b>&%”/)).toBeOnTheScreen();
	});
});
