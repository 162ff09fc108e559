/** Queue commands that tell the user when a download has to wait for a network. */
import { t } from "i18next";
import type { AppContext } from "~/domain/app-context";
import {
	type DownloadRequest,
	enqueueDownloads,
	resumeDownloads,
} from "~/domain/downloads/download-queue";
import { isNetworkAllowed } from "~/domain/downloads/scheduler";
import { showToast } from "~/primitives/toast";

export async function enqueueWithToast(
	context: AppContext,
	request: DownloadRequest,
): Promise<void> {
	await enqueueDownloads(context, request);
	showToast(
		t("downloads.added", { count: request.mediaIds.length }),
		await getNetworkHint(context),
	);
}

export async function resumeWithToast(context: AppContext, mediaId: string): Promise<void> {
	await resumeDownloads(context, { mediaId });
	const hint = await getNetworkHint(context);
	if (hint) {
		showToast(t("downloads.cannotResume"), hint);
	}
}

async function getNetworkHint(context: AppContext): Promise<string | undefined> {
	if (await isNetworkAllowed(context)) {
		return undefined;
	}
	const { isConnected } = context.networkMonitor.getSnapshot();
	return t(isConnected ? "downloads.networkHint.wifi" : "downloads.networkHint.offline");
}
