import {
	addNetworkStateListener,
	type NetworkState as ExpoNetworkState,
	getNetworkStateAsync,
	NetworkStateType,
} from "expo-network";
import type { NetworkMonitor, NetworkState } from "~/services/network-monitor";
import { createObservableStore } from "~/services/observable-store";

export function createExpoNetworkMonitor(): NetworkMonitor {
	const store = createObservableStore<NetworkState>({ isConnected: true, isWifi: false });
	let hasReceivedEvent = false;

	addNetworkStateListener((state) => {
		hasReceivedEvent = true;
		store.update(convertNetworkState(state));
	});
	// Android sends no first event to an app that starts without a network.
	getNetworkStateAsync().then((state) => {
		if (!hasReceivedEvent) {
			store.update(convertNetworkState(state));
		}
	}, console.warn);
	return store;
}

/** `isInternetReachable` is ignored: Wi-Fi without internet access still reaches a NAS. */
function convertNetworkState({ isConnected = false, type }: ExpoNetworkState): NetworkState {
	return {
		isConnected,
		isWifi: type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET,
	};
}
