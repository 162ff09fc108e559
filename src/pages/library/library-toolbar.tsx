import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { playScope } from "~/components/media/media-navigation";
import { BROWSE_VIEWS, type BrowseOptions, type BrowseScope } from "~/models/browse-scope";
import { Button } from "~/primitives/button";
import { PlayIcon } from "~/primitives/custom-icons";
import { IconButton } from "~/primitives/icon-button";
import { DownloadedIcon, InOrderIcon, ShuffleIcon, SortIcon } from "~/primitives/icons";
import { SegmentedControl } from "~/primitives/segmented-control";
import { useWorkflow } from "~/queries/use-workflow";
import { useSheet } from "~/state/sheet";
import { SortSheet } from "./sort-sheet";

/** The two rows share one line in a window that is at least twice as wide. */
const ROW_BASE_WIDTH = 320;
/** In a narrower window, the icon would truncate the longest sort label. */
const MIN_SORT_ICON_WINDOW_WIDTH = 350;

interface LibraryToolbarProps {
	scope: BrowseScope;
	hasDownloadedFilter: boolean;
	menuButton: ReactNode;
	onChange(changes: Partial<BrowseOptions>): void;
}

export function LibraryToolbar({
	scope,
	hasDownloadedFilter,
	menuButton,
	onChange,
}: LibraryToolbarProps): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const playback = useWorkflow(playScope);
	const { width, fontScale } = useWindowDimensions();
	const isShuffled = scope.playOrder === "shuffle";
	return (
		<View style={styles.toolbar}>
			<View style={styles.row}>
				<View style={styles.flexible}>
					<SegmentedControl
						label={t("library.view.label")}
						options={BROWSE_VIEWS.map((value) => ({ value, label: t(`library.view.${value}`) }))}
						value={scope.view}
						onChange={(view) => onChange({ view })}
					/>
				</View>
				{hasDownloadedFilter && (
					<IconButton
						icon={DownloadedIcon}
						iconVariant={scope.onlyDownloaded ? "bold" : "linear"}
						label={t(scope.onlyDownloaded ? "library.showAll" : "library.showDownloaded")}
						isDisabled={scope.view !== "media"}
						onPress={() => onChange({ onlyDownloaded: !scope.onlyDownloaded })}
					/>
				)}
				{menuButton}
			</View>
			<View style={[styles.row, styles.buttons]}>
				<View style={styles.sortButton}>
					<Button
						size="small"
						icon={width / fontScale < MIN_SORT_ICON_WINDOW_WIDTH ? undefined : SortIcon}
						label={t(`library.sort.${scope.sort}.label`)}
						onPress={() => openSheet(<SortSheet options={scope} onChange={onChange} />)}
					/>
				</View>
				<Button
					size="small"
					icon={isShuffled ? ShuffleIcon : InOrderIcon}
					label={t(`library.playOrder.${scope.playOrder}`)}
					onPress={() => onChange({ playOrder: isShuffled ? "sequential" : "shuffle" })}
				/>
				<View style={styles.playButton}>
					<Button
						size="small"
						icon={PlayIcon}
						iconVariant="bold"
						label={t("library.playAll")}
						isBusy={playback.isPending}
						onPress={() => playback.mutate(scope)}
					/>
				</View>
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	toolbar: {
		flexDirection: "row",
		flexWrap: "wrap",
		columnGap: theme.space(2),
		paddingHorizontal: theme.screenMargin,
		paddingBottom: theme.space(0.75),
	},
	row: {
		flexGrow: 1,
		flexShrink: 1,
		flexBasis: ROW_BASE_WIDTH,
		flexDirection: "row",
		alignItems: "center",
	},
	flexible: { flex: 1 },
	buttons: { gap: theme.space(1) },
	sortButton: { flexShrink: 1 },
	playButton: { marginLeft: "auto" },
}));
