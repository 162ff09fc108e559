import { act } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { expoFileStorage } from "~/adapters/expo-file-storage";
import { FrameExtractingEngine } from "~/adapters/playback/frame-extracting-engine";
import { mountEngine } from "./engine-contract";
import { videoPlayers } from "./fake-expo-video";

jest.mock("expo-video", () => require("./fake-expo-video").expoVideoModule);
jest.mock("~/adapters/folder-access-module", () =>
	require("../adapters/fake-folder-access-module"),
);
jest.mock("expo-image-manipulator", () => require("./fake-image-manipulator"));

const STREAM = { url: "file:///videos/Beach.mp4" };
const OUTPUT_PATH = "cache/frames/42.jpg";

async function loadStream() {
	const mounted = await mountEngine(
		{ createEngine: () => new FrameExtractingEngine(), getNativePlayer: () => videoPlayers.at(-1) },
		{ stream: STREAM },
	);
	await mounted.advanceTime(1);
	return mounted;
}

describe("FrameExtractingEngine.findThumbnailGenerator", () => {
	it("writes the player's frame at timeSec", async () => {
		const { engine } = await loadStream();

		await engine
			.findThumbnailGenerator(STREAM)
			.generateThumbnail({ stream: STREAM, timeSec: 42, maxSizePx: 480, outputPath: OUTPUT_PATH });

		expect(await new File(expoFileStorage.getUri(OUTPUT_PATH)).text()).toBe("requestedTime=42");
	});

	it("returns null after another stream has loaded", async () => {
		const { engine, runCommand } = await loadStream();
		const stream = { url: "file:///videos/Lake.mp4" };

		await runCommand(() => engine.load({ stream, startPositionSec: 0, isPaused: false }));

		expect(engine.findThumbnailGenerator(STREAM)).toBeNull();
	});

	it("returns null after release", async () => {
		const { engine } = await loadStream();

		await act(async () => engine.release());

		expect(engine.findThumbnailGenerator(STREAM)).toBeNull();
	});
});
