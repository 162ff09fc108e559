import {
	getBrightnessAsync,
	restoreSystemBrightnessAsync,
	setBrightnessAsync,
} from "expo-brightness";
import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { Platform } from "react-native";
import type { Display, OrientationMode } from "~/services/display";

const ORIENTATION_LOCKS: Record<OrientationMode, OrientationLock> = {
	portrait: OrientationLock.PORTRAIT_UP,
	landscape: OrientationLock.LANDSCAPE,
	sensor: OrientationLock.DEFAULT,
};

export function createExpoDisplay(): Display {
	/** Null while the system controls the brightness. */
	let systemBrightness: Promise<number> | null = null;

	return {
		setOrientation: (mode) => lockAsync(ORIENTATION_LOCKS[mode]),
		getBrightness: getBrightnessAsync,
		async setBrightness(level) {
			systemBrightness ??= getBrightnessAsync();
			await systemBrightness;
			await setBrightnessAsync(level);
		},
		async restoreBrightness() {
			const savedBrightness = systemBrightness;
			systemBrightness = null;
			if (savedBrightness) {
				const level = await savedBrightness;
				// Android overrides the app's window only. iOS changes the level of the whole system.
				await (Platform.OS === "android"
					? restoreSystemBrightnessAsync()
					: setBrightnessAsync(level));
			}
		},
	};
}
