import { useEffect } from "react";
import { AppState } from "react-native";
import {
	resumeInterruptedDownloads,
	retryInterruptedDownloads,
} from "~/domain/downloads/download-queue";
import { showErrorToast } from "~/primitives/toast";
import { useAppContext } from "~/state/app-context";

const RETRY_INTERVAL_MS = 10_000;

/** Pauses and resumes the download queue as the network and the app's state change. */
export function DownloadManager(): null {
	const context = useAppContext();
	useEffect(() => {
		function resumeQueue(): void {
			resumeInterruptedDownloads(context).catch(showErrorToast);
		}

		const unsubscribeFromNetwork = context.networkMonitor.subscribe(resumeQueue);
		const appStateSubscription = AppState.addEventListener("change", (appState) => {
			if (appState === "active") {
				resumeQueue();
			}
		});
		const intervalId = setInterval(() => {
			retryInterruptedDownloads(context).catch(showErrorToast);
		}, RETRY_INTERVAL_MS);
		return () => {
			unsubscribeFromNetwork();
			appStateSubscription.remove();
			clearInterval(intervalId);
		};
	}, [context]);
	return null;
}
