import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { syncSource } from "~/domain/sync/sync-source";
import { isRemoteSource } from "~/models/source";
import { Button } from "~/primitives/button";
import { Icon } from "~/primitives/icon";
import { ErrorIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { useNetworkState } from "~/queries/network";
import { useSource, useSyncState } from "~/queries/sources";
import { useWorkflow } from "~/queries/use-workflow";
import { getSourceProblemText, SourceRecoveryButton } from "../source-status";

interface SourceNoticeProps {
	sourceId: string;
	/** Adds the screen margins and a space below. */
	hasMargins?: boolean;
}

/** Says why the source's entries are greyed out or its last sync failed, and offers the remedy. */
export function SourceNotice({ sourceId, hasMargins }: SourceNoticeProps): ReactNode {
	// Unistyles updates only mounted views, so a memoised style would remount in an earlier theme.
	"use no memo";
	const { t } = useTranslation();
	const { data: source } = useSource(sourceId);
	const sync = useWorkflow(syncSource);
	const { errorCode } = useSyncState(sourceId);
	const { isConnected } = useNetworkState();
	// The offline banner explains every remote source at once.
	if (!source || (!isConnected && isRemoteSource(source))) {
		return null;
	}
	return (
		<View role="status" style={[styles.notice, hasMargins && styles.margins]}>
			<Icon icon={ErrorIcon} size={20} />
			<Text variant="label" style={styles.message}>
				{getSourceProblemText(source, errorCode)}
			</Text>
			{source.status !== "auth_failed" ? (
				<Button
					size="small"
					label={t("common.retry")}
					isBusy={sync.isPending}
					onPress={() => sync.mutate(sourceId)}
				/>
			) : (
				<SourceRecoveryButton source={source} />
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	notice: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1),
		paddingVertical: theme.space(0.25),
		paddingLeft: theme.space(1.5),
		paddingRight: theme.space(1),
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.surface,
	},
	margins: { marginHorizontal: theme.screenMargin, marginBottom: theme.space(1.5) },
	message: { flex: 1 },
}));
