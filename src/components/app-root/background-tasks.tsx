import { useEffect } from "react";
import { AppState } from "react-native";
import type { AppContext } from "~/domain/app-context";
import {
	resumeInterruptedDownloads,
	retryInterruptedDownloads,
} from "~/domain/downloads/download-queue";
import {
	retryUnreachableSources,
	syncRemoteSources,
	syncStaleSources,
} from "~/domain/sync/automatic-sync";
import { showErrorToast } from "~/primitives/toast";
import { useAppContext } from "~/state/app-context";

type Task = (context: AppContext) => Promise<void>;

interface TaskSchedule {
	onForeground: Task;
	onNetworkChange: Task;
	onInterval: Task;
	intervalMs: number;
}

const SYNC_SCHEDULE: TaskSchedule = {
	onForeground: syncStaleSources,
	onNetworkChange: syncRemoteSources,
	onInterval: retryUnreachableSources,
	intervalMs: 30_000,
};

const DOWNLOAD_SCHEDULE: TaskSchedule = {
	onForeground: resumeInterruptedDownloads,
	onNetworkChange: resumeInterruptedDownloads,
	onInterval: retryInterruptedDownloads,
	intervalMs: 10_000,
};

/** Keeps the sources synced and the download queue running after the launch tasks. */
export function BackgroundTasks(): null {
	useTaskSchedule(SYNC_SCHEDULE);
	useTaskSchedule(DOWNLOAD_SCHEDULE);
	return null;
}

function useTaskSchedule(schedule: TaskSchedule): void {
	const context = useAppContext();
	useEffect(() => {
		function runTask(task: Task): void {
			task(context).catch(showErrorToast);
		}

		const appStateSubscription = AppState.addEventListener("change", (appState) => {
			if (appState === "active") {
				runTask(schedule.onForeground);
			}
		});
		const unsubscribeFromNetwork = context.networkMonitor.subscribe(() =>
			runTask(schedule.onNetworkChange),
		);
		const intervalId = setInterval(() => runTask(schedule.onInterval), schedule.intervalMs);
		return () => {
			appStateSubscription.remove();
			unsubscribeFromNetwork();
			clearInterval(intervalId);
		};
	}, [context, schedule]);
}
