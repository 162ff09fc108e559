import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { getAwaitedNetwork } from "~/domain/downloads/download-rules";
import { estimateRemainingSec, type TransferProgress } from "~/domain/downloads/transfer-progress";
import { type Download, getDownloadedFraction } from "~/models/download";
import type { SourceStatus } from "~/models/source";
import { ProgressBar } from "~/primitives/progress-bar";
import { Text } from "~/primitives/text";
import { useTransferProgress } from "~/queries/downloads";
import { useNetworkState } from "~/queries/network";
import { useSettings } from "~/queries/settings";
import { formatFileSize } from "~/translations/format-media";
import { formatDuration, joinCaptionParts } from "~/translations/format-text";

interface DownloadStatusLineProps {
	download: Download;
	sourceStatus: SourceStatus;
}

/** The state of an unfinished download in words, above its progress bar. */
export function DownloadStatusLine({ download, sourceStatus }: DownloadStatusLineProps): ReactNode {
	const progress = useTransferProgress(download);
	const awaitedNetwork = getAwaitedNetwork(useNetworkState(), useSettings());
	const { state, bytesTotal } = download;
	const { bytesDone } = progress ?? download;
	const fraction = getDownloadedFraction(bytesDone, bytesTotal);
	const hasProgressBar = state === "downloading" || (state !== "failed" && fraction !== null);
	const waitReason = sourceStatus === "auth_failed" ? "signIn" : awaitedNetwork;
	return (
		<View style={styles.status}>
			<Text
				variant="caption"
				color={state === "failed" ? "error" : "secondaryText"}
				numberOfLines={2}
				isTabular
			>
				{state === "downloading"
					? getProgressText(download, progress)
					: getIdleText(download, waitReason)}
			</Text>
			{hasProgressBar && <ProgressBar fraction={fraction} />}
		</View>
	);
}

function getProgressText(download: Download, progress?: TransferProgress): string {
	const { bytesDone } = progress ?? download;
	const remainingSec = progress && estimateRemainingSec(progress, download.bytesTotal);
	return joinCaptionParts(
		getSizeText(bytesDone, download.bytesTotal) ?? t("downloads.starting"),
		remainingSec && t("media.timeLeft", { duration: formatDuration(remainingSec) }),
	);
}

function getIdleText(
	{ state, isPausedByUser, error, bytesDone, bytesTotal }: Download,
	waitReason: "signIn" | "wifi" | "any" | null,
): string {
	if (state === "failed") {
		return t(`errors.${error ?? "unknown"}.title`);
	}
	const reason = waitReason ?? (error && "server");
	return joinCaptionParts(
		t(`downloads.state.${state}`),
		reason && !isPausedByUser
			? t(`downloads.waitingFor.${reason}`)
			: getSizeText(bytesDone, bytesTotal),
	);
}

/** Returns `1.2 of 3.4 GB` or `850 MB of 3.4 GB`, or null before the first byte. */
function getSizeText(bytesDone: number, bytesTotal: number | null): string | null {
	if (bytesDone === 0) {
		return null;
	}
	const done = formatFileSize(bytesDone);
	if (bytesTotal === null) {
		return done;
	}
	const total = formatFileSize(bytesTotal);
	const [doneAmount = done, unit] = done.split(" ");
	return t("downloads.sizeOfTotal", {
		done: total.endsWith(` ${unit}`) ? doneAmount : done,
		total,
	});
}

const styles = StyleSheet.create((theme) => ({
	status: { gap: theme.space(1) },
}));
