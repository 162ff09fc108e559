import { useSyncExternalStore } from "react";
import type { NetworkState } from "~/services/network-monitor";
import { useAppContext } from "~/state/app-context";

export function useNetworkState(): NetworkState {
	const { networkMonitor } = useAppContext();
	return useSyncExternalStore(networkMonitor.subscribe, networkMonitor.getSnapshot);
}
