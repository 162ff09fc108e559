import { Platform } from "react-native";
import { expoDeviceInfo } from "~/adapters/expo-device-info";

jest.mock("expo-device", () => ({ modelName: "Pixel 9" }));

describe("expoDeviceInfo", () => {
	it("names the phone's model", () => {
		expect(expoDeviceInfo.modelName).toBe("Pixel 9");
	});

	it("declares Matroska only on Android", () => {
		const containers = expoDeviceInfo.playerProfile.files.flatMap((file) => file.containers);

		expect(containers.includes("mkv")).toBe(Platform.OS === "android");
	});
});
