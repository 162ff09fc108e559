import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { DownloadStatusLine } from "~/components/downloads/download-status";
import { useTransferAction } from "~/components/media/actions/download-actions";
import { enqueueDownloads } from "~/domain/downloads/download-queue";
import type { PlaybackSession } from "~/domain/playback/playback-session";
import type { Download } from "~/models/download";
import type { MediaEntry } from "~/models/media-item";
import { Button } from "~/primitives/button";
import { DownloadIcon } from "~/primitives/icons";
import { useDownload } from "~/queries/downloads";
import { useWorkflow } from "~/queries/use-workflow";

interface DownloadToPlayProps {
	session: PlaybackSession;
	entry: MediaEntry;
	versionId: string | null;
}

/** Downloads a remote video that the system player cannot open, for the compatibility player. */
export function DownloadToPlay({ session, entry, versionId }: DownloadToPlayProps): ReactNode {
	const { t } = useTranslation();
	const { data: download } = useDownload(entry.item.id);
	const { mutate } = useWorkflow(enqueueDownloads);
	if (!download) {
		return (
			<Button
				icon={DownloadIcon}
				label={t("downloads.downloadToPlay")}
				onPress={() =>
					mutate({ mediaIds: [entry.item.id], choice: { versionId, delivery: "original" } })
				}
			/>
		);
	}
	if (download.state === "done") {
		return (
			<Button
				label={t("downloads.playDownload")}
				onPress={() =>
					session.playEntry({ ...entry, downloadState: "done" }, { engineKind: "compat" })
				}
			/>
		);
	}
	return (
		<View style={styles.transfer}>
			<DownloadStatusLine download={download} sourceStatus={entry.source.status} />
			<TransferButton download={download} />
		</View>
	);
}

function TransferButton({ download }: { download: Download }): ReactNode {
	return <Button {...useTransferAction(download.mediaId, download.state)} variant="tonal" />;
}

const styles = StyleSheet.create((theme) => ({
	transfer: { gap: theme.space(2) },
}));
