import { fireEvent, screen } from "@testing-library/react-native";
import { updateSource } from "~/database/source-repository";
import type { AppContext } from "~/domain/app-context";
import { getChannelDraft, listChannelSummaries } from "~/domain/channels/channels";
import type { Channel } from "~/models/channel";
import { addChannel } from "../factories/channels";
import { createTestContext } from "../factories/context";
import { storeProgress } from "../factories/progress";
import { addFakeSeries } from "../factories/series";
import { addFakeSource, createSourceItem } from "../factories/sources";
import { renderApp } from "./render-app";
import { enterText, pressByRole } from "./screen-actions";

/** `Harbour` and `Show` are in different sources. */
async function createChannelOf(keys: string[], overrides?: Partial<Channel>) {
	const context = await createTestContext();
	const movies = await addFakeSource(context, [createSourceItem("Harbour", { kind: "movie" })]);
	const series = await addFakeSeries(context, ["S1E1", "S1E2"]);
	const itemsByKey = { ...movies.itemsByKey, ...series.itemsByKey };
	const channelId = await addChannel(
		context,
		keys.map((key) => itemsByKey[key]),
		overrides,
	);
	return { context, itemsByKey, channelId, movies };
}

async function openEditor(context: AppContext): Promise<void> {
	await renderApp(context);
	await fireEvent(await screen.findByRole("button", { name: /^Sunday night/ }), "longPress");
	await pressByRole("button", "Edit channel");
	await screen.findByText("In this channel");
}

async function saveAndCloseEditor(): Promise<void> {
	await pressByRole("button", "Save");
	await screen.findByText("Recently added");
}

async function listEntryTitles(context: AppContext, channelId: string): Promise<string[]> {
	return (await getChannelDraft(context, channelId)).entries.map(({ item }) => item.title);
}

describe("channel screen", () => {
	it("summarizes its playlist", async () => {
		const { context, itemsByKey, channelId } = await createChannelOf(["Harbour", "Show"], {
			excludeFinished: true,
		});
		await storeProgress(context, itemsByKey.Harbour, { completed: true });

		await renderApp(context, `/channel/${channelId}`);

		expect(await screen.findByText("2 videos")).toBeOnTheScreen();
		expect(screen.getByText("20 min in total")).toBeOnTheScreen();
		expect(screen.getByText("1 excluded: 1 finished")).toBeOnTheScreen();
	});

	it("says why everything is excluded", async () => {
		const { context, itemsByKey, channelId } = await createChannelOf(["Show"], {
			excludeRecentlyStarted: true,
		});
		await storeProgress(context, itemsByKey.S1E1, { positionSec: 100 });

		await renderApp(context, `/channel/${channelId}`);

		expect(
			await screen.findByText("2 excluded: 1 started in the last 7 days, 1 later episode"),
		).toBeOnTheScreen();
	});

	it("starts playback at the first available video", async () => {
		const { context, channelId, movies } = await createChannelOf(["Harbour", "Show"]);
		movies.client.mode = "unreachable";
		await updateSource(context.database, movies.source.id, { status: "unreachable" });
		await renderApp(context, `/channel/${channelId}`);

		await pressByRole("button", "Play");

		expect(await screen.findByRole("heading", { name: /S1E1/ })).toBeOnTheScreen();
	});

	it("returns to Home after a confirmed deletion", async () => {
		await renderApp((await createChannelOf(["Harbour"])).context);
		await pressByRole("button", /^Sunday night/);
		await pressByRole("button", "More options for Sunday night");
		await pressByRole("button", "Delete channel");

		await pressByRole("button", "Delete");

		expect(await screen.findByText("Make your first channel")).toBeOnTheScreen();
	});
});

describe("Channel Editor", () => {
	it("reorders by accessibility action", async () => {
		const { context, channelId } = await createChannelOf(["Harbour", "Show"]);
		await openEditor(context);

		await fireEvent(screen.getByLabelText("Reorder Show"), "accessibilityAction", {
			nativeEvent: { actionName: "moveUp" },
		});
		await saveAndCloseEditor();

		expect(await listEntryTitles(context, channelId)).toEqual(["Show", "Harbour"]);
	});

	it("removes an entry", async () => {
		const { context, channelId } = await createChannelOf(["Harbour", "Show"]);
		await openEditor(context);

		await pressByRole("button", "Remove Harbour");
		await saveAndCloseEditor();

		expect(await listEntryTitles(context, channelId)).toEqual(["Show"]);
	});

	it("adds an episode found in the picker", async () => {
		const { context, channelId } = await createChannelOf(["Harbour"]);
		await openEditor(context);
		await pressByRole("button", "Add");

		await fireEvent.changeText(await screen.findByRole("searchbox"), "s1e2");
		await pressByRole("checkbox", /^S1E2/);
		await pressByRole("button", "Done");
		await saveAndCloseEditor();

		expect(await listEntryTitles(context, channelId)).toEqual(["Harbour", "S1E2"]);
	});

	it.each([
		[" ", "Enter a name"],
		["x".repeat(41), "Use 40 characters or fewer"],
	])("refuses the name %j", async (name, expectedError) => {
		await openEditor((await createChannelOf([])).context);

		await enterText("Channel name", name);
		await pressByRole("button", "Save");

		expect(await screen.findByText(expectedError)).toBeOnTheScreen();
	});

	it("asks before it discards a change", async () => {
		await openEditor((await createChannelOf([])).context);
		await fireEvent.press(screen.getByRole("switch", { name: "Exclude finished" }));

		await pressByRole("button", "Back");

		expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
	});
});

describe("Add to channel", () => {
	it.each([
		["movie", "Harbour"],
		["series", "Show"],
	])("adds a %s from its screen", async (route, key) => {
		const { context, itemsByKey, channelId } = await createChannelOf([]);
		await renderApp(context, `/(sources)/${route}/${itemsByKey[key].id}`);

		await pressByRole("button", "Add to channel");
		await pressByRole("checkbox", /^Sunday night/);
		await screen.findByRole("checkbox", { checked: true });

		expect(await listEntryTitles(context, channelId)).toEqual([key]);
	});

	it("creates a channel that contains the item", async () => {
		const { context, itemsByKey } = await createChannelOf([]);
		await renderApp(context, `/(sources)/movie/${itemsByKey.Harbour.id}`);
		await pressByRole("button", "Add to channel");

		await pressByRole("button", "New channel");
		await enterText("Name", "Classics");
		await pressByRole("button", "Save");
		await screen.findByText("Added to “Classics”");

		expect((await listChannelSummaries(context))[0]).toMatchObject({
			name: "Classics",
			videoCount: 1,
		});
	});
});
