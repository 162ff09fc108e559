import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ListRow } from "~/components/list-row";
import { MoreButton } from "~/components/more-button";
import { SOURCE_ICONS } from "~/components/source-icons";
import { openLibrary } from "~/components/source-navigation";
import { SourceRecoveryButton } from "~/components/source-status";
import { cancelSync } from "~/domain/sync/sync-source";
import type { SourceSummary } from "~/models/source";
import { IconButton } from "~/primitives/icon-button";
import { IconTile } from "~/primitives/icon-tile";
import { ClearIcon } from "~/primitives/icons";
import { ProgressBar } from "~/primitives/progress-bar";
import { useSyncState } from "~/queries/sources";
import { useAppContext } from "~/state/app-context";
import { useSheet } from "~/state/sheet";
import { joinCaptionParts } from "~/translations/format-text";
import { SourceActionSheet } from "./source-action-sheet";
import { SourceStatusLine } from "./source-status-line";

export function SourceRow({ source }: { source: SourceSummary }): ReactNode {
	const { t } = useTranslation();
	const context = useAppContext();
	const { openSheet } = useSheet();
	const { isScanning, foundCount, errorCode } = useSyncState(source.id);
	// A failing source keeps showing its problem until the retry has succeeded.
	const showsProgress = isScanning && source.status === "ok";
	const isDimmed = source.status === "unreachable";
	const openActionSheet = (): void => openSheet(<SourceActionSheet source={source} />);

	return (
		<ListRow
			title={source.name}
			titleColor={isDimmed ? "secondaryText" : "text"}
			caption={joinCaptionParts(
				t(`sources.types.${source.type}`),
				showsProgress
					? t("sources.scan.found", { count: foundCount })
					: t("sources.videoCount", { count: source.videoCount }),
			)}
			leading={
				<View style={styles.icon(isDimmed)}>
					<IconTile icon={SOURCE_ICONS[source.type]} />
				</View>
			}
			actions={
				<>
					{showsProgress && (
						<View style={styles.stopButton}>
							<IconButton
								icon={ClearIcon}
								label={t("sources.scan.stopSource", { name: source.name })}
								onPress={() => cancelSync(context, source.id)}
							/>
						</View>
					)}
					<SourceRecoveryButton source={source} />
					<MoreButton name={source.name} onPress={openActionSheet} />
				</>
			}
			onPress={() => openLibrary(source.id)}
			onLongPress={openActionSheet}
		>
			{showsProgress ? (
				<View style={styles.progress}>
					<ProgressBar fraction={estimateScanFraction(source, foundCount)} />
				</View>
			) : (
				<SourceStatusLine source={source} errorCode={errorCode} />
			)}
		</ListRow>
	);
}

/** The previous sync's count estimates the total. Returns null for a first scan and before the first video. */
function estimateScanFraction(source: SourceSummary, foundCount: number): number | null {
	return source.lastSyncAt && source.videoCount > 0 && foundCount > 0
		? foundCount / source.videoCount
		: null;
}

const styles = StyleSheet.create((theme) => ({
	icon: (isDimmed: boolean) => ({ opacity: isDimmed ? 0.4 : 1 }),
	progress: { paddingVertical: theme.space(1) },
	stopButton: { marginRight: -theme.space(1) },
}));
