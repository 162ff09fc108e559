import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SourceNotice } from "~/components/media/source-notice";
import type { Source } from "~/models/source";
import { Spinner } from "~/primitives/spinner";
import { Text } from "~/primitives/text";
import { useSyncState } from "~/queries/sources";

/** The source's problem, else the progress of its running scan, else nothing. */
export function SyncStatus({ source }: { source: Source }): ReactNode {
	const { t } = useTranslation();
	const { isScanning, foundCount, errorCode } = useSyncState(source.id);
	if (source.status !== "ok" || errorCode !== null) {
		return (
			<View style={styles.margins}>
				<SourceNotice sourceId={source.id} />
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
