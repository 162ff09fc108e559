import { t } from "i18next";
import { type DownloadScope, planDownload } from "~/domain/downloads/plan-download";
import { isVideo } from "~/models/media-item";
import { showToast } from "~/primitives/toast";
import { useWorkflow } from "~/queries/use-workflow";
import { useSheet } from "~/state/sheet";
import { enqueueWithToast } from "./download-commands";
import { DownloadSheet } from "./download-sheet";

interface DownloadStarter {
	isPending: boolean;
	startDownload(): void;
}

/** Queues a video or a season at once. A sheet asks first for anything larger, or if there is a choice. */
export function useDownloadStarter(scope: DownloadScope): DownloadStarter {
	const { openSheet } = useSheet();
	const { mutate, isPending } = useWorkflow(async (context) => {
		const plan = await planDownload(context, scope);
		const needsConfirmation = !isVideo(scope.item) && scope.season === undefined;
		if (plan.mediaIds.length === 0) {
			showToast(t("downloads.nothingToAdd"));
		} else if (needsConfirmation || plan.options.length > 1) {
			openSheet(<DownloadSheet title={scope.item.title} plan={plan} />);
		} else {
			await enqueueWithToast(context, plan);
		}
	});
	return { isPending, startDownload: () => mutate() };
}
