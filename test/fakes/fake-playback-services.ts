import type { OrientationMode } from "~/services/display";
import type { EngineOptions } from "~/services/playback-engine";
import { createFakeEngine, type FakeEngine } from "./fake-engine";

/** The services that the Player uses. `engines` lists every engine created, of both kinds. */
export function createFakePlaybackServices() {
	const engines: FakeEngine[] = [];
	const playedEffects: string[] = [];

	function addEngine(kind: FakeEngine["kind"], options?: EngineOptions): FakeEngine {
		const engine = createFakeEngine(kind, options);
		engines.push(engine);
		return engine;
	}

	const display = {
		orientation: "sensor" as OrientationMode,
		/** Null while the system controls the brightness. */
		brightnessOverride: null as number | null,
		async setOrientation(mode: OrientationMode) {
			display.orientation = mode;
		},
		getBrightness: async (): Promise<number> => display.brightnessOverride ?? 0.5,
		async setBrightness(level: number) {
			display.brightnessOverride = level;
		},
		async restoreBrightness() {
			display.brightnessOverride = null;
		},
	};
	const castPicker = {
		openCount: 0,
		async open() {
			castPicker.openCount++;
		},
	};

	return {
		engines,
		castPicker,
		createCompatEngine: () => addEngine("compat"),
		createSystemEngine: (options?: EngineOptions) => addEngine("system", options),
		display,
		haptics: {
			playedEffects,
			playImpact: async () => void playedEffects.push("impact"),
			playSuccess: async () => void playedEffects.push("success"),
		},
	};
}
