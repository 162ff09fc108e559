import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { UnistylesRuntime } from "react-native-unistyles";
import { insertFavourite, listFavouriteClipIds } from "~/database/favourite-repository";
import { createSourceContext, createSourceItem } from "../factories/sources";
import { renderApp } from "./render-app";
import { createAppStateEmitter, pressByRole } from "./screen-actions";

const ITEMS = [
	createSourceItem("Day 10"),
	createSourceItem("Day 2"),
	createSourceItem("Birthday"),
	createSourceItem("Night"),
	createSourceItem("Day 5", { kind: "movie" }),
];

function createLibrary() {
	return createSourceContext(ITEMS);
}

/** Taps "Day 2", the second of four clips. `engine` plays it at 7 s. */
async function renderFeed() {
	const library = await createLibrary();
	await renderApp(library.context, `/(sources)/library/${library.source.id}`);
	await pressByRole("button", /^Day 2,/);
	await screen.findByText("2 of 4");
	await waitFor(() => expect(library.context.engines).toHaveLength(3));
	const [engine] = library.context.engines;
	await act(() => engine.update({ status: "ready", positionSec: 7, durationSec: 600 }));
	return { ...library, engine };
}

async function performAction(actionName: string): Promise<void> {
	const picture = await screen.findByRole("button", { name: "Play or pause" });
	await fireEvent(picture, "accessibilityAction", { nativeEvent: { actionName } });
}

function expectClipTitle(title: string): Promise<void> {
	return waitFor(() => expect(screen.getByTestId("clip-title")).toHaveTextContent(title));
}

describe("Swipe Feed", () => {
	it.each([
		["next", "Day 10"],
		["previous", "Birthday"],
	])("shows the %s clip through an accessibility action", async (actionName, expectedTitle) => {
		await renderFeed();

		await performAction(actionName);

		await expectClipTitle(expectedTitle);
	});

	it("pauses on a tap", async () => {
		const { engine } = await renderFeed();

		await pressByRole("button", "Play or pause");

		expect(engine.getSnapshot().isPaused).toBe(true);
	});

	it("pauses in the background", async () => {
		const emitAppState = createAppStateEmitter();
		const { engine } = await renderFeed();

		await emitAppState("background");

		expect(engine.getSnapshot().isPaused).toBe(true);
	});

	it("covers the page with the preview until the first frame", async () => {
		const { engine } = await renderFeed();
		const preview = screen.getByTestId("clip-preview");

		await act(() => engine.update({ hasFirstFrame: true }));

		expect(preview).not.toBeOnTheScreen();
	});

	it("marks the clip as a favourite", async () => {
		const { context, itemsByKey } = await renderFeed();

		await pressByRole("button", "Add to favourites");

		await screen.findByRole("button", { name: "Remove from favourites" });
		expect(await listFavouriteClipIds(context.database)).toEqual([itemsByKey["Day 2"].id]);
	});

	it("offers a bookmark at the current position", async () => {
		await renderFeed();

		await pressByRole("button", "Bookmark");

		expect(await screen.findByText("Add bookmark at 0:07")).toBeOnTheScreen();
	});

	it("shares its play order with the Library", async () => {
		await renderFeed();

		await pressByRole("button", "Turn shuffle on");
		await pressByRole("button", "Back");

		expect(await screen.findByRole("button", { name: "Shuffle" })).toBeOnTheScreen();
	});

	it("keeps only the Player's engine, at the same position", async () => {
		const { context } = await renderFeed();
		await performAction("activate");

		await pressByRole("button", "Open in Player");

		await screen.findByRole("button", { name: "Pause" });
		const liveEngines = context.engines.filter((engine) => !engine.isReleased);
		expect(liveEngines.map((engine) => engine.getSnapshot().positionSec)).toEqual([7]);
	});

	it("stays dark when the Player above it closes", async () => {
		await renderFeed();
		await performAction("activate");
		await pressByRole("button", "Open in Player");
		await screen.findByRole("button", { name: "Lock" });
		const setTheme = jest.spyOn(UnistylesRuntime, "setTheme");

		await pressByRole("button", "Back");

		await expectClipTitle("Day 2");
		expect(setTheme).not.toHaveBeenCalledWith("light");
	});

	it("continues past a clip that cannot play", async () => {
		const { engine } = await renderFeed();
		await act(() => engine.update({ status: "failed" }));
		await screen.findByText("Can't play this format");

		await pressByRole("button", "Next video");

		await expectClipTitle("Day 10");
	});

	it("starts again from the end page", async () => {
		const { context, source, itemsByKey } = await createLibrary();
		await renderApp(context, `/feed/${itemsByKey.Night.id}?type=library&sourceId=${source.id}`);
		await screen.findByText("4 of 4");
		await performAction("next");

		await pressByRole("button", "Start again");

		await expectClipTitle("Birthday");
	});
});

describe("the Swipe Feed's scope", () => {
	it("follows the Library's search", async () => {
		const { context, source } = await createLibrary();
		await renderApp(context, `/(sources)/library/${source.id}`);
		await screen.findByText("Night");
		await pressByRole("button", "Search this folder");
		await fireEvent.changeText(screen.getByRole("searchbox"), "day");
		await waitFor(() => expect(screen.queryByText("Night")).toBeNull());

		await pressByRole("button", /^Day 10,/);

		expect(await screen.findByText("3 of 3")).toBeOnTheScreen();
	});

	it("follows the order of the search results", async () => {
		const { context } = await createLibrary();
		await renderApp(context, "/search");
		await fireEvent.changeText(await screen.findByRole("searchbox"), "day");

		await pressByRole("button", /^Birthday,/);

		expect(await screen.findByText("3 of 3")).toBeOnTheScreen();
	});

	it("can be the favourites", async () => {
		const { context, itemsByKey } = await createLibrary();
		await insertFavourite(context.database, itemsByKey.Night.id);
		await insertFavourite(context.database, itemsByKey["Day 5"].id);

		await renderApp(context, `/feed/${itemsByKey.Night.id}?type=favourites`);

		expect(await screen.findByText("1 of 1")).toBeOnTheScreen();
	});
});
