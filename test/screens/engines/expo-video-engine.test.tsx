import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { ExpoVideoEngine } from "~/adapters/playback/expo-video-engine";
import type { EngineOptions } from "~/services/playback-engine";
import { describeEngineContract, mountEngine } from "./engine-contract";
import { videoPlayers } from "./fake-expo-video";
import { SAMPLE_VIDEO } from "./native-player";

jest.mock("expo-video", () => require("./fake-expo-video").expoVideoModule);
jest.mock("expo", () => ({
	...jest.requireActual("expo"),
	requireOptionalNativeModule: () => ({ hasDecoder: (mimeType) => mimeType === "audio/ac3" }),
}));

function getNativePlayer() {
	return videoPlayers.at(-1);
}

function createAdapter(options?: EngineOptions) {
	return { createEngine: () => new ExpoVideoEngine(options), getNativePlayer };
}

describe("ExpoVideoEngine", () => {
	describeEngineContract(createAdapter());

	it("fails and stays silent if only the audio would play", async () => {
		const { engine, advanceTime } = await mountEngine(createAdapter());
		getNativePlayer().availableVideoTracks[0].isSupported = false;

		await advanceTime(1);

		expect([engine.getSnapshot().status, getNativePlayer().playing]).toEqual(["failed", false]);
	});

	it("ends if startPositionSec is the duration", async () => {
		const request = { startPositionSec: SAMPLE_VIDEO.durationSec };
		const { engine, advanceTime } = await mountEngine(createAdapter(), request);

		await advanceTime(1);

		expect(engine.getSnapshot().status).toBe("ended");
	});

	it("fails only on Android if the player lists no video track", async () => {
		const { engine, advanceTime } = await mountEngine(createAdapter());
		getNativePlayer().availableVideoTracks = [];

		await advanceTime(1);

		expect(engine.getSnapshot().status).toBe(Platform.OS === "android" ? "failed" : "ready");
	});

	it.each([
		{ audioCodecs: ["dts"], status: "failed" },
		{ audioCodecs: ["dts", "aac"], status: "ready" },
		{ audioCodecs: ["ac3"], status: "ready" },
		{ audioCodecs: [], status: "ready" },
	])("has status=$status for audioCodecs=$audioCodecs", async ({ audioCodecs, status }) => {
		const stream = { url: "file:///videos/Beach.mkv", audioCodecs };
		const { engine, advanceTime } = await mountEngine(createAdapter(), { stream });

		await advanceTime(1);

		expect(engine.getSnapshot().status).toBe(status);
	});

	it("reports buffering without a pause", async () => {
		const { engine, advanceTime } = await mountEngine(createAdapter());
		await advanceTime(1);

		await act(async () => getNativePlayer().setStatus("loading"));

		expect(engine.getSnapshot()).toMatchObject({ status: "buffering", isPaused: false });
	});

	it("passes headers, contentType and metadata to the player", async () => {
		const stream = {
			url: "https://nas.test/a",
			headers: { Authorization: "Basic x" },
			contentType: "hls",
		};

		await mountEngine(createAdapter(), { stream, metadata: { title: "Film" } });

		expect(getNativePlayer().source).toEqual({
			uri: stream.url,
			headers: stream.headers,
			contentType: "hls",
			metadata: { title: "Film" },
		});
	});

	it.each([
		[{ forwardBufferSec: 3 }, { bufferOptions: { preferredForwardBufferDuration: 3 } }],
		[
			{ playsInBackground: true },
			{ staysActiveInBackground: true, showNowPlayingNotification: true },
		],
	])("configures the player for %j", async (options, expectedProperties) => {
		await mountEngine(createAdapter(options));

		expect(getNativePlayer()).toMatchObject(expectedProperties);
	});

	it("uses a TextureView for a transformed surface", async () => {
		await mountEngine(createAdapter({ isSurfaceTransformed: true }));

		expect(screen.getByTestId("video-view")).toHaveProp("surfaceType", "textureView");
	});

	it("reports the first frame", async () => {
		const { engine } = await mountEngine(createAdapter());

		await fireEvent(screen.getByTestId("video-view"), "firstFrameRender");

		expect(engine.getSnapshot().hasFirstFrame).toBe(true);
	});

	it("reports picture-in-picture", async () => {
		const { engine } = await mountEngine(createAdapter({ allowsPictureInPicture: true }));

		await act(() => engine.startPictureInPicture());

		expect(engine.getSnapshot().isInPictureInPicture).toBe(true);
	});

	it("reports AirPlay", async () => {
		const { engine } = await mountEngine(createAdapter());

		await act(async () =>
			getNativePlayer().emit("isExternalPlaybackActiveChange", { isExternalPlaybackActive: true }),
		);

		expect(engine.getSnapshot().isPlayingExternally).toBe(true);
	});
});
