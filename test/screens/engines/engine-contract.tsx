import { act, render } from "@testing-library/react-native";
import type { LoadRequest, PlaybackEngine } from "~/services/playback-engine";
import { CLOCK_STEP_SEC, type NativePlayer, SAMPLE_VIDEO } from "./native-player";

interface EngineAdapter {
	createEngine(): PlaybackEngine;
	/** Returns the library's most recently created player. */
	getNativePlayer(): NativePlayer;
}

const DEFAULT_REQUEST = {
	stream: { url: "file:///videos/Beach.mkv" },
	startPositionSec: 0,
	isPaused: false,
};

/** Mounts an engine's surface and calls `load`, without letting any time pass. */
export async function mountEngine(
	{ createEngine, getNativePlayer }: EngineAdapter,
	request: Partial<LoadRequest> = {},
) {
	jest.useFakeTimers();
	const engine = createEngine();
	await render(<engine.VideoSurface contentFit="contain" />);
	await act(async () => engine.load({ ...DEFAULT_REQUEST, ...request }));

	async function advanceTime(durationSec: number): Promise<void> {
		for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += CLOCK_STEP_SEC) {
			await act(async () => {
				jest.advanceTimersByTime(CLOCK_STEP_SEC * 1000);
				getNativePlayer().advanceClock();
			});
		}
	}

	/** Runs `command`, then lets one second pass. */
	async function runCommand(command: () => void): Promise<void> {
		await act(async () => command());
		await advanceTime(1);
	}

	return { engine, advanceTime, runCommand };
}

/** Declares the tests that every `PlaybackEngine` must pass. */
export function describeEngineContract(adapter: EngineAdapter): void {
	const getOutput = () => adapter.getNativePlayer().output;

	async function loadVideo(request: Partial<LoadRequest> = {}) {
		const mounted = await mountEngine(adapter, request);
		await mounted.advanceTime(1);
		return mounted;
	}

	describe("PlaybackEngine contract", () => {
		it("opens paused at startPositionSec", async () => {
			const { engine } = await loadVideo({ startPositionSec: 83, isPaused: true });

			expect(engine.getSnapshot()).toMatchObject({
				status: "ready",
				isPaused: true,
				positionSec: 83,
			});
			expect(getOutput()).toMatchObject({ isPlaying: false, positionSec: expect.closeTo(83) });
		});

		it("never reports a position before startPositionSec", async () => {
			const { engine, advanceTime } = await mountEngine(adapter, { startPositionSec: 83 });
			const positionsSec: number[] = [];
			engine.subscribe(({ positionSec }) => positionsSec.push(positionSec));

			await advanceTime(2);

			expect(Math.min(...positionsSec)).toBe(83);
		});

		it("plays audibly and without subtitles after loading", async () => {
			await loadVideo();

			expect(getOutput()).toMatchObject({ isPlaying: true, volume: 1, subtitleLanguage: null });
		});

		it("reports the duration, size and position of the video", async () => {
			const { engine } = await loadVideo();

			expect(engine.getSnapshot()).toMatchObject({
				durationSec: 600,
				videoSize: SAMPLE_VIDEO.size,
				positionSec: getOutput().positionSec,
			});
		});

		it("stays paused when the rate changes", async () => {
			const { engine, runCommand } = await loadVideo({ isPaused: true });

			await runCommand(() => engine.setRate(2));

			expect(getOutput().isPlaying).toBe(false);
		});

		it("plays at a rate that was set while paused", async () => {
			const { engine, runCommand } = await loadVideo({ isPaused: true });
			await runCommand(() => engine.setRate(2));

			await runCommand(() => engine.play());

			expect(getOutput()).toMatchObject({ isPlaying: true, rate: 2 });
		});

		it("keeps rate and volume for the next video", async () => {
			const { engine, runCommand } = await loadVideo();
			await runCommand(() => engine.setRate(1.5));
			await runCommand(() => engine.setVolume(0.4));

			await runCommand(() => engine.load(DEFAULT_REQUEST));

			expect(getOutput()).toMatchObject({ rate: 1.5, volume: 0.4 });
		});

		it("is silent at volume 0", async () => {
			const { engine, runCommand } = await loadVideo();

			await runCommand(() => engine.setVolume(0));

			expect(getOutput().volume).toBe(0);
		});

		it("seeks while paused", async () => {
			const { engine, runCommand } = await loadVideo({ isPaused: true });

			await runCommand(() => engine.seek(300));

			expect(engine.getSnapshot()).toMatchObject({ positionSec: 300, isPaused: true });
			expect(getOutput()).toMatchObject({ positionSec: 300, isPlaying: false });
		});

		it("seeks to the same position twice", async () => {
			const { engine, runCommand } = await loadVideo();
			await runCommand(() => engine.seek(10));

			await act(async () => engine.seek(10));

			expect(getOutput().positionSec).toBeCloseTo(10);
		});

		it("selects an audio track", async () => {
			const { engine, runCommand } = await loadVideo();

			await runCommand(() => engine.selectAudioTrack(engine.getSnapshot().audioTracks[1].id));

			expect(getOutput().audioLanguage).toBe("French");
		});

		it("selects a subtitle track", async () => {
			const { engine, runCommand } = await loadVideo();

			await runCommand(() => engine.selectSubtitleTrack(engine.getSnapshot().subtitleTracks[0].id));

			expect(getOutput().subtitleLanguage).toBe("German");
		});

		it("reports a pause by the system", async () => {
			const { engine, runCommand } = await loadVideo();

			await runCommand(() => adapter.getNativePlayer().interruptPlayback());

			expect(engine.getSnapshot().isPaused).toBe(true);
		});

		it("ends paused at the duration", async () => {
			const { engine, runCommand } = await loadVideo();

			await runCommand(() => engine.seek(599.5));

			expect(engine.getSnapshot()).toMatchObject({
				status: "ended",
				isPaused: true,
				positionSec: 600,
			});
		});

		it("stays paused after a seek from the end", async () => {
			const { engine, runCommand } = await loadVideo();
			await runCommand(() => engine.seek(599.5));

			await runCommand(() => engine.seek(60));

			expect(engine.getSnapshot().status).toBe("ready");
			expect(getOutput()).toMatchObject({ isPlaying: false, positionSec: expect.closeTo(60) });
		});

		it("fails within 15 s for a video that cannot be decoded", async () => {
			const { engine, advanceTime } = await mountEngine(adapter);
			await act(async () => adapter.getNativePlayer().failDecoding());

			await advanceTime(15);

			expect(engine.getSnapshot().status).toBe("failed");
		});

		it("ignores commands after release", async () => {
			const { engine, runCommand } = await loadVideo();
			await runCommand(() => engine.release());

			await runCommand(() => {
				engine.load(DEFAULT_REQUEST);
				engine.seek(10);
				engine.play();
			});

			expect(getOutput()).toMatchObject({ isReleased: true, isPlaying: false });
		});
	});
}
