/** The video that both library fakes play. */
export const SAMPLE_VIDEO = { durationSec: 600, size: { width: 1920, height: 1080 } };

/** What the viewer sees and hears. */
export interface NativeOutput {
	isPlaying: boolean;
	positionSec: number;
	rate: number;
	/** From 0 to 1; 0 while muted. */
	volume: number;
	audioLanguage: string;
	subtitleLanguage: string | null;
	isReleased: boolean;
}

/** The test's side of a library fake. */
export interface NativePlayer {
	readonly output: NativeOutput;
	/** Lets 250 ms pass, and emits what the library would. */
	advanceClock(): void;
	failDecoding(): void;
	/** Pauses as the system does, for example for a phone call. */
	interruptPlayback(): void;
}

export const CLOCK_STEP_SEC = 0.25;

export function createNativeOutput(): NativeOutput {
	return {
		isPlaying: false,
		positionSec: 0,
		rate: 1,
		volume: 1,
		audioLanguage: "English",
		subtitleLanguage: null,
		isReleased: false,
	};
}
