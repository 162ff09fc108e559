import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { resumeWithToast } from "~/components/downloads/download-commands";
import { useDownloadStarter } from "~/components/downloads/use-download-starter";
import { ActionRow } from "~/components/sheet/action-row";
import { DeleteRow } from "~/components/sheet/delete-row";
import { createDownloadFilter } from "~/database/download-repository";
import { deleteDownloads, pauseDownloads } from "~/domain/downloads/download-queue";
import { isDownloadActive } from "~/domain/downloads/transitions";
import type { DownloadState } from "~/models/download";
import { isVideo, type MediaEntry, type MediaItem } from "~/models/media-item";
import { isRemoteSource } from "~/models/source";
import { PlayIcon } from "~/primitives/custom-icons";
import { DownloadIcon, PauseIcon, RestartIcon } from "~/primitives/icons";
import { useWorkflow } from "~/queries/use-workflow";
import type { MediaAction } from "./media-action";

/** Pauses, resumes or retries an unfinished download, whichever applies to `state`. */
export function useTransferAction(mediaId: string, state: DownloadState): MediaAction {
	const { t } = useTranslation();
	const pause = useWorkflow((context) => pauseDownloads(context, { mediaId }));
	const resume = useWorkflow((context) => resumeWithToast(context, mediaId));
	if (isDownloadActive({ state })) {
		return {
			icon: PauseIcon,
			iconVariant: "bold",
			label: t("downloads.pause"),
			onPress: pause.mutate,
		};
	}
	return state === "failed"
		? { icon: RestartIcon, label: t("downloads.retry"), onPress: resume.mutate }
		: { icon: PlayIcon, iconVariant: "bold", label: t("downloads.resume"), onPress: resume.mutate };
}

/** Renders nothing for an entry of a local source. */
export function DownloadActions({ entry }: { entry: MediaEntry }): ReactNode {
	const { item, downloadState: state } = entry;
	if (!isRemoteSource(entry.source)) {
		return null;
	}
	return (
		<>
			{(state === null || !isVideo(item)) && <StartAction item={item} />}
			{state !== null && state !== "done" && <TransferAction mediaId={item.id} state={state} />}
			{state !== null && <DeleteAction item={item} state={state} />}
		</>
	);
}

function StartAction({ item }: { item: MediaItem }): ReactNode {
	const { t } = useTranslation();
	const { startDownload } = useDownloadStarter({ item });
	const subject = item.kind === "series" || item.kind === "folder" ? item.kind : "video";
	return (
		<ActionRow
			icon={DownloadIcon}
			label={t(`downloads.start.${subject}`)}
			onPress={startDownload}
		/>
	);
}

function TransferAction({ mediaId, state }: { mediaId: string; state: DownloadState }): ReactNode {
	return <ActionRow {...useTransferAction(mediaId, state)} />;
}

function DeleteAction({ item, state }: { item: MediaItem; state: DownloadState }): ReactNode {
	const { t } = useTranslation();
	const finishedSubject = item.kind === "series" ? "series" : "video";
	const subject = state === "done" ? finishedSubject : "unfinished";
	return (
		<DeleteRow
			label={t(`downloads.delete.${subject}.action`)}
			title={t(`downloads.delete.${subject}.title`, { title: item.title })}
			message={t(`downloads.delete.${subject}.message`)}
			confirmLabel={t(state === "done" ? "common.delete" : "downloads.delete.unfinished.confirm")}
			onConfirm={(context) => deleteDownloads(context, createDownloadFilter(item))}
		/>
	);
}
