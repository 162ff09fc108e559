import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from "expo-network";
import { setItemAsync } from "expo-secure-store";
import { AppState, PermissionsAndroid, Platform } from "react-native";
import { createExpoNetworkMonitor } from "~/adapters/expo-network-monitor";
import { expoSecureStore } from "~/adapters/expo-secure-store";
import { systemLocalNetworkPermission } from "~/adapters/system-local-network-permission";

jest.mock("expo-network", () => ({
	...jest.requireActual("expo-network"),
	addNetworkStateListener: jest.fn(),
	getNetworkStateAsync: jest.fn(async () => ({ isConnected: false, type: "NONE" })),
}));
jest.mock("expo-secure-store", () => ({
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
	setItemAsync: jest.fn(),
}));

describe("createExpoNetworkMonitor", () => {
	const waitForInitialState = () => jest.mocked(getNetworkStateAsync).mock.results.at(-1)?.value;

	function emitConnection(type: NetworkStateType): void {
		jest
			.mocked(addNetworkStateListener)
			.mock.lastCall?.[0]({ type, isConnected: true, isInternetReachable: false });
	}

	it("reports an app that starts offline", async () => {
		const monitor = createExpoNetworkMonitor();

		await waitForInitialState();

		expect(monitor.getSnapshot().isConnected).toBe(false);
	});

	it.each([
		[NetworkStateType.WIFI, true],
		[NetworkStateType.ETHERNET, true],
		[NetworkStateType.CELLULAR, false],
	])(
		"prefers an event for %s without internet to the older initial state",
		async (type, isWifi) => {
			const monitor = createExpoNetworkMonitor();

			emitConnection(type);
			await waitForInitialState();

			expect(monitor.getSnapshot()).toEqual({ isConnected: true, isWifi });
		},
	);
});

describe("expoSecureStore", () => {
	it("writes secrets that stay on the device and can be read while it is locked", async () => {
		await expoSecureStore.setSecret("source.1", "secret");

		expect(setItemAsync).toHaveBeenCalledWith("source.1", "secret", {
			keychainAccessible: "afterFirstUnlockThisDeviceOnly",
		});
	});
});

describe("systemLocalNetworkPermission", () => {
	it.each([
		[36, true],
		[37, Platform.OS === "ios"],
	])(
		"at system version %i, a user who would deny gives isGranted=%s",
		async (version, isGranted) => {
			jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
			jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("denied");

			expect(await systemLocalNetworkPermission.requestPermission()).toBe(isGranted);
		},
	);

	it.each([
		["active", false],
		["inactive", true],
	] as const)("in the app state %s, reports an open prompt as %s", async (state, wasOpen) => {
		Object.assign(AppState, { currentState: state });
		const addListener = jest
			.spyOn(AppState, "addEventListener")
			.mockReturnValue({ remove: jest.fn() });

		const result = systemLocalNetworkPermission.waitForOpenPrompt();
		addListener.mock.lastCall?.[1]("active");

		expect(await result).toBe(wasOpen);
	});
});
