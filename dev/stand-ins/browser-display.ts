import type { Display } from "~/services/display";
import { rotatePhoneFrame } from "../browser/phone-frame";

const SYSTEM_BRIGHTNESS = 0.5;

/** Rotates the phone frame, and imitates the backlight with a filter that `public/index.html` applies. */
export function createBrowserDisplay(): Display {
	const { style } = document.documentElement;
	return {
		setOrientation: async (mode) => rotatePhoneFrame(mode),
		getBrightness: async () => Number(style.getPropertyValue("--brightness") || SYSTEM_BRIGHTNESS),
		setBrightness: async (level) => style.setProperty("--brightness", String(level)),
		async restoreBrightness() {
			style.removeProperty("--brightness");
		},
	};
}
