import { createExpoDisplay } from "~/adapters/expo-display";

const mockBrightness = { systemLevel: 0.3, windowLevel: null };

// iOS has only the system's level. Android overrides it per window.
jest.mock("expo-brightness", () => {
	const levelName = require("react-native").Platform.OS === "ios" ? "systemLevel" : "windowLevel";
	return {
		getBrightnessAsync: async () => mockBrightness.windowLevel ?? mockBrightness.systemLevel,
		setBrightnessAsync: async (level) => Object.assign(mockBrightness, { [levelName]: level }),
		restoreSystemBrightnessAsync: async () => Object.assign(mockBrightness, { windowLevel: null }),
	};
});
jest.mock("expo-screen-orientation", () => ({ OrientationLock: {} }));

describe("createExpoDisplay", () => {
	it("restores the system's brightness after overlapping changes", async () => {
		const display = createExpoDisplay();

		await Promise.all([
			display.setBrightness(0.8),
			display.setBrightness(1),
			display.restoreBrightness(),
		]);

		expect(mockBrightness).toEqual({ systemLevel: 0.3, windowLevel: null });
	});
});
