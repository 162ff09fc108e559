import { useEffect } from "react";
import { AppState } from "react-native";
import {
	retryUnreachableSources,
	syncRemoteSources,
	syncStaleSources,
} from "~/domain/sync/automatic-sync";
import { showErrorToast } from "~/primitives/toast";
import { useAppContext } from "~/state/app-context";

const RETRY_INTERVAL_MS = 30_000;

/** Starts the syncs that follow the one at launch. */
export function AutomaticSync(): null {
	const context = useAppContext();
	useEffect(() => {
		const appStateSubscription = AppState.addEventListener("change", (appState) => {
			if (appState === "active") {
				syncStaleSources(context).catch(showErrorToast);
			}
		});
		const unsubscribeFromNetwork = context.networkMonitor.subscribe(() => {
			syncRemoteSources(context).catch(showErrorToast);
		});
		const intervalId = setInterval(() => {
			retryUnreachableSources(context).catch(showErrorToast);
		}, RETRY_INTERVAL_MS);
		return () => {
			appStateSubscription.remove();
			unsubscribeFromNetwork();
			clearInterval(intervalId);
		};
	}, [context]);
	return null;
}
