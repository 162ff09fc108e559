import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DOWNLOAD_STATE_ICONS } from "~/components/downloads/download-icons";
import { DownloadStatusLine } from "~/components/downloads/download-status";
import { useDownloadStarter } from "~/components/downloads/use-download-starter";
import { DownloadActions } from "~/components/media/actions/download-actions";
import { SheetBody, SheetSection } from "~/components/sheet/sheet-body";
import { type Download, getDownloadedFraction } from "~/models/download";
import type { MediaEntry } from "~/models/media-item";
import { DownloadIcon } from "~/primitives/icons";
import { useDownload, useTransferProgress } from "~/queries/downloads";
import { useSheet } from "~/state/sheet";
import { CaptionedButton } from "./captioned-button";

/** Starts the movie's download, then shows its state and opens its actions. */
export function DownloadButton({ entry }: { entry: MediaEntry }): ReactNode {
	const { t } = useTranslation();
	const { data: download } = useDownload(entry.item.id);
	const { isPending, startDownload } = useDownloadStarter({ item: entry.item });
	if (download) {
		return <DownloadStateButton entry={entry} download={download} />;
	}
	return (
		<CaptionedButton
			icon={DownloadIcon}
			label={t("downloads.start.video")}
			caption={t(isPending ? "downloads.starting" : "downloads.start.video")}
			onPress={startDownload}
		/>
	);
}

function DownloadStateButton({
	entry,
	download,
}: {
	entry: MediaEntry;
	download: Download;
}): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { state, bytesTotal } = download;
	const progress = useTransferProgress(download);
	const fraction = progress && getDownloadedFraction(progress.bytesDone, bytesTotal);
	const stateText = t(`downloads.state.${state}`);
	const stateCaption = state === "failed" ? t("downloads.failedCaption") : stateText;
	return (
		<CaptionedButton
			icon={DOWNLOAD_STATE_ICONS[state]}
			iconVariant="bold"
			label={t("downloads.manage", { state: stateText })}
			caption={
				fraction ? t("downloads.percent", { percent: Math.floor(fraction * 100) }) : stateCaption
			}
			onPress={() => openSheet(<DownloadActionSheet entry={entry} />)}
		/>
	);
}

function DownloadActionSheet({ entry }: { entry: MediaEntry }): ReactNode {
	const { data: download } = useDownload(entry.item.id);
	return (
		<SheetBody title={entry.item.title}>
			{download && download.state !== "done" && (
				<SheetSection>
					<DownloadStatusLine download={download} sourceStatus={entry.source.status} />
				</SheetSection>
			)}
			<DownloadActions entry={{ ...entry, downloadState: download?.state ?? null }} />
		</SheetBody>
	);
}
