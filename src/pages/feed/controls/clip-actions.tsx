import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { BookmarksSheet } from "~/components/bookmarks/bookmarks-sheet";
import { useFavouriteAction } from "~/components/media/actions/favourite-action";
import { useMediaNavigation } from "~/components/media/use-media-navigation";
import { ToolButton } from "~/components/playback/tool-button";
import type { ClipPlayer } from "~/domain/feed/clip-player";
import { estimatePositionSec } from "~/domain/playback/transport";
import type { MediaEntry } from "~/models/media-item";
import { AddBookmarkIcon, OpenPlayerIcon, ShuffleIcon } from "~/primitives/icons";
import type { PlaybackEngine } from "~/services/playback-engine";
import { useSheet } from "~/state/sheet";

export interface ShuffleProps {
	isShuffled: boolean;
	onShuffleToggle(): void;
}

interface ClipActionsProps extends ShuffleProps {
	entry: MediaEntry;
	player: ClipPlayer;
	/** Undefined until the clip's stream has been resolved. */
	engine: PlaybackEngine | undefined;
}

export function ClipActions({
	entry,
	player,
	engine,
	isShuffled,
	onShuffleToggle,
}: ClipActionsProps): ReactNode {
	const { t } = useTranslation();
	const { openPlayer } = useMediaNavigation();
	const { openSheet } = useSheet();
	const favouriteAction = useFavouriteAction(entry);
	const mediaId = entry.item.id;

	function openBookmarks(): void {
		// The feed would otherwise advance behind the sheet.
		player.pause();
		openSheet(<BookmarksSheet mediaId={mediaId} engine={engine} />);
	}

	function continueInPlayer(): void {
		openPlayer({ mediaId, startPositionSec: engine && estimatePositionSec(engine.getSnapshot()) });
	}

	return (
		<View style={styles.column}>
			<ToolButton {...favouriteAction} value={t("feed.favourite")} />
			<ToolButton icon={AddBookmarkIcon} label={t("player.bookmark")} onPress={openBookmarks} />
			<ToolButton
				icon={ShuffleIcon}
				isSelected={isShuffled}
				label={t(isShuffled ? "feed.turnShuffleOff" : "feed.turnShuffleOn")}
				value={t("feed.shuffle")}
				onPress={onShuffleToggle}
			/>
			<ToolButton
				icon={OpenPlayerIcon}
				label={t("feed.openPlayer")}
				value={t("feed.player")}
				onPress={continueInPlayer}
			/>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	column: {
		alignSelf: "flex-end",
		height: theme.space(31),
		marginRight: -theme.space(1),
		marginBottom: theme.space(3),
		paddingVertical: theme.space(0.5),
		paddingHorizontal: theme.space(0.75),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.overlay,
	},
}));
