import { AppState, PermissionsAndroid, Platform } from "react-native";
import type { LocalNetworkPermission } from "~/services/local-network-permission";

/** Android 17 introduces `ACCESS_LOCAL_NETWORK`. */
const MIN_ANDROID_API_LEVEL = 37;

export const systemLocalNetworkPermission: LocalNetworkPermission = {
	async requestPermission() {
		if (Platform.OS !== "android" || Platform.Version < MIN_ANDROID_API_LEVEL) {
			return true;
		}
		const result = await PermissionsAndroid.request(
			PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK,
		);
		return result === PermissionsAndroid.RESULTS.GRANTED;
	},

	async waitForOpenPrompt() {
		// A system alert makes an iOS app inactive. Android has no such state.
		if (AppState.currentState !== "inactive") {
			return false;
		}
		return new Promise((resolve) => {
			const subscription = AppState.addEventListener("change", (state) => {
				if (state === "active") {
					subscription.remove();
					resolve(true);
				}
			});
		});
	},
};
