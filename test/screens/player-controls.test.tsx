import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Dimensions } from "react-native";
import { updateSettings } from "~/database/settings-repository";
import { AppError } from "~/models/app-error";
import { createTestContext } from "../factories/context";
import { importVideo } from "../factories/imports";
import { addFakeSeries } from "../factories/series";
import { renderPlayer } from "./render-player";
import { pressByRole } from "./screen-actions";

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const CHAPTERS = [
	{ title: "Opening", startSec: 0 },
	{ title: "The pier", startSec: 90 },
];

async function openLocalVideo(defaultPlayer = "system") {
	const context = await createTestContext();
	await updateSettings(context.database, { defaultPlayer });
	const item = await importVideo(context);
	return { context, engine: await renderPlayer(context, item.id) };
}

async function openRemoteEpisode(positionSec = 0) {
	const context = await createTestContext();
	const { client, itemsByKey } = await addFakeSeries(context, ["S1E1", "S1E2"]);
	client.getTimeline = async () => ({ chapters: CHAPTERS, skipRanges: [] });
	return { context, engine: await renderPlayer(context, itemsByKey.S1E1.id, positionSec) };
}

beforeAll(() => Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE }));

describe("Player controls", () => {
	it.each([
		["the back button", () => pressByRole("button", "Back")],
		["the back gesture", () => act(() => router.back())],
		[
			"the error screen",
			async (engine) => {
				await act(() => engine.update({ status: "failed" }));
				await screen.findByText("Can't play this format");
				await pressByRole("button", "Back");
			},
		],
	])(
		"restore portrait and the system brightness on leaving through %s",
		async (_exit, leavePlayer) => {
			const { context, engine } = await openLocalVideo();
			await pressByRole("button", "Rotate");
			await fireEvent(
				screen.getByRole("button", { name: "Hide controls" }),
				"accessibilityAction",
				{ nativeEvent: { actionName: "brightness.increase" } },
			);
			expect(context.display).toMatchObject({ orientation: "landscape", brightnessOverride: 0.6 });

			await leavePlayer(engine);

			expect(context.display).toMatchObject({ orientation: "portrait", brightnessOverride: null });
		},
	);

	it("offer the compatibility player for a local file that fails", async () => {
		const { engine } = await openLocalVideo();
		await act(() => engine.update({ status: "failed" }));

		await pressByRole("button", "Try compatibility player");

		expect(await screen.findByText("Compatibility player")).toBeOnTheScreen();
	});

	it("explain that a remote video has no player switch", async () => {
		await openRemoteEpisode();

		await pressByRole("button", "Player");

		expect(await screen.findByText(/local files and finished downloads only/)).toBeOnTheScreen();
	});

	it("start picture-in-picture", async () => {
		const { engine } = await openLocalVideo();

		await pressByRole("button", "Picture-in-picture");

		expect(engine.getSnapshot().isInPictureInPicture).toBe(true);
	});

	it("open the cast picker", async () => {
		const { context } = await openLocalVideo();

		await pressByRole("button", "Cast");

		expect(context.castPicker.openCount).toBe(1);
	});

	it.each([
		["Picture-in-picture", "Picture-in-picture needs the system player"],
		["Cast", "Casting needs the system player"],
	])("disable %s with a hint in the compatibility player", async (buttonName, hint) => {
		await openLocalVideo("compat");

		await pressByRole("button", buttonName);

		expect(await screen.findByText(hint)).toBeOnTheScreen();
	});

	it("play a haptic effect on lock and on unlock", async () => {
		const { context } = await openLocalVideo();
		await pressByRole("button", "Lock");

		await fireEvent(screen.getByRole("button", { name: "Unlock" }), "longPress");

		expect(context.haptics.playedEffects).toEqual(["impact", "impact"]);
	});

	it("select an audio track by its language name", async () => {
		const { engine } = await openLocalVideo();
		await act(() =>
			engine.update({
				audioTracks: [
					{ id: "a", language: "en", title: null },
					{ id: "b", language: "fre", title: null },
				],
			}),
		);
		await pressByRole("button", "Audio");

		await pressByRole("radio", "French");

		expect(engine.getSnapshot().audioTrackId).toBe("b");
	});

	it("seek to a chapter", async () => {
		const { engine } = await openRemoteEpisode();
		await pressByRole("button", "Chapters");

		await pressByRole("radio", /The pier/);

		expect(engine.getSnapshot().positionSec).toBe(90);
	});

	it("skip the intro", async () => {
		const { engine } = await openRemoteEpisode(20);

		await pressByRole("button", "Skip intro");

		expect(engine.getSnapshot().positionSec).toBe(90);
	});

	it("show the next episode's title after the countdown", async () => {
		const { engine } = await openRemoteEpisode(592);
		await screen.findByText("Next in 8 s");

		await act(() => engine.update({ status: "ended", positionSec: 600 }));

		expect(await screen.findByRole("heading", { name: "S1 E2 • S1E2" })).toBeOnTheScreen();
	});

	it("offer to play again after a cancelled countdown", async () => {
		const { engine } = await openRemoteEpisode(592);
		await pressByRole("button", "Cancel");

		await act(() => engine.update({ status: "ended", positionSec: 600 }));

		expect(await screen.findByRole("button", { name: "Play again" })).toBeOnTheScreen();
	});

	it("explain a Content Map whose frames cannot be decoded", async () => {
		const { context } = await openLocalVideo();
		context.thumbnailGenerator.generateThumbnail = () => Promise.reject(new Error("No decoder"));

		await pressByRole("button", "Map");

		expect(await screen.findByText("No timeline thumbnails for this video")).toBeOnTheScreen();
	});

	it("name the cause when the Content Map's frames time out", async () => {
		const { context } = await openLocalVideo();
		const error = new AppError("timeout", "The request exceeded timeoutMs=15000");
		context.thumbnailGenerator.generateThumbnail = () => Promise.reject(error);

		await pressByRole("button", "Map");

		expect(await screen.findByText("Server not responding")).toBeOnTheScreen();
	});
});
