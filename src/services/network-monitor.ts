import type { ObservableStore } from "./observable-store";

export interface NetworkState {
	/** True on any network, with or without internet access. */
	isConnected: boolean;
	/** True on Wi-Fi or Ethernet. */
	isWifi: boolean;
}

export type NetworkMonitor = ObservableStore<NetworkState>;
