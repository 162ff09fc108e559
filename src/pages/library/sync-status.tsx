import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SourceNotice } from "~/components/media/source-notice";
import type { MediaEntry } from "~/models/media-item";
import type { Source } from "~/models/source";
import { Spinner } from "~/primitives/spinner";
import { Text } from "~/primitives/text";
import { useSyncState } from "~/queries/sources";

interface SyncStatusProps {
	source: Source;
	/** Null for the source's root, and undefined while it loads. */
	folder: MediaEntry | null | undefined;
}

/** The source's problem, else what its scan skipped in the folder, else the progress of a running scan. */
export function SyncStatus({ source, folder }: SyncStatusProps): ReactNode {
	const { t } = useTranslation();
	const { isScanning, foundCount, errorCode, skippedEntries } = useSyncState(source.id);
	if (source.status !== "ok" || errorCode !== null) {
		return <SourceNotice sourceId={source.id} hasMargins />;
	}
	const folderKey = folder === null ? "" : (folder?.item.path ?? folder?.item.remoteId);
	const skippedEntry = skippedEntries.find((entry) => entry.folderKey === folderKey);
	if (skippedEntry) {
		return (
			<View role="status" style={styles.margins}>
				<Text variant="caption" color="secondaryText">
					{t(`library.skipped.${skippedEntry.reason}`, { name: skippedEntry.name })}
				</Text>
			</View>
		);
	}
	if (!isScanning) {
		return null;
	}
	return (
		<View style={[styles.margins, styles.progress]}>
			<Spinner color="secondaryText" />
			<Text variant="caption" color="secondaryText" numberOfLines={1} isTabular>
				{t("sources.scan.found", { count: foundCount })}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	margins: { paddingHorizontal: theme.screenMargin, paddingBottom: theme.space(1.5) },
	progress: { flexDirection: "row", alignItems: "center", gap: theme.space(1) },
}));
