import { AppState, Platform } from "react-native";
import { VlcEngine } from "~/adapters/playback/vlc-engine";
import { describeEngineContract, mountEngine } from "./engine-contract";
import { vlcViews } from "./fake-vlc-player";

const mockOpenDescriptors = new Set<number>();
const mockScreen = { isKeptAwake: false };

jest.mock(
	"react-native-vlc-media-player/VLCPlayer",
	() => require("./fake-vlc-player").FakeVlcPlayer,
);
jest.mock("~/adapters/folder-access-module", () => {
	let lastDescriptor = 0;
	return {
		folderAccessModule: {
			async openDescriptor() {
				mockOpenDescriptors.add(++lastDescriptor);
				return lastDescriptor;
			},
			closeDescriptor: async (descriptor) => mockOpenDescriptors.delete(descriptor),
		},
	};
});
jest.mock("expo-keep-awake", () => ({
	useKeepAwake: () =>
		require("react").useEffect(() => {
			mockScreen.isKeptAwake = true;
			return () => {
				mockScreen.isKeptAwake = false;
			};
		}, []),
}));

const adapter = { createEngine: () => new VlcEngine(), getNativePlayer: () => vlcViews.at(-1) };

async function playVideo() {
	const mounted = await mountEngine(adapter);
	await mounted.advanceTime(1);
	return mounted;
}

beforeEach(() => mockOpenDescriptors.clear());

describe("VlcEngine", () => {
	describeEngineContract(adapter);

	it("reads title and language from libVLC's track names", async () => {
		const { engine } = await playVideo();

		expect(engine.getSnapshot().audioTracks).toEqual([
			{ id: "1", language: "English", title: null },
			{ id: "2", language: "French", title: "Commentary" },
		]);
	});

	it.each([
		{ command: "play", isKeptAwake: true },
		{ command: "pause", isKeptAwake: false },
	])("has isKeptAwake=$isKeptAwake after $command", async ({ command, isKeptAwake }) => {
		const { engine, runCommand } = await playVideo();

		await runCommand(() => engine[command]());

		expect(mockScreen.isKeptAwake).toBe(isKeptAwake);
	});

	it("pauses when the app goes to the background", async () => {
		const { runCommand } = await playVideo();
		const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

		await runCommand(() => emitAppState("background"));

		expect(adapter.getNativePlayer().output.isPlaying).toBe(false);
	});

	it("keeps one descriptor on Android, and none on iOS, after overlapping loads", async () => {
		const { engine, runCommand } = await playVideo();
		const request = { stream: { url: "content://videos/1" }, startPositionSec: 0, isPaused: false };

		await runCommand(() => {
			engine.load(request);
			engine.load(request);
		});

		expect(mockOpenDescriptors.size).toBe(Platform.OS === "android" ? 1 : 0);
	});

	it("closes its descriptor on release", async () => {
		const { engine, runCommand } = await playVideo();

		await runCommand(() => engine.release());

		expect(mockOpenDescriptors.size).toBe(0);
	});
});
