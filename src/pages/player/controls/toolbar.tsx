import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { BookmarksSheet } from "~/components/bookmarks/bookmarks-sheet";
import { ToolButton, type ToolButtonProps } from "~/components/playback/tool-button";
import { useEngineState } from "~/components/playback/use-engine-state";
import { requestOrientation } from "~/components/screen/use-orientation";
import { isOnDevice } from "~/domain/library/availability";
import {
	AddBookmarkIcon,
	ChaptersIcon,
	ContentMapIcon,
	LockIcon,
	OptionsIcon,
	RotateIcon,
	SpeedIcon,
	SubtitlesIcon,
	SwitchIcon,
	VolumeIcon,
} from "~/primitives/icons";
import { useAppContext } from "~/state/app-context";
import { useSheet } from "~/state/sheet";
import { useControlsVariant } from "../player-layout";
import type { PlayerProps } from "../player-props";
import { formatRate } from "../player-text";
import { AudioSheet } from "../sheets/audio-sheet";
import { ChaptersSheet } from "../sheets/chapters-sheet";
import { EngineSheet } from "../sheets/engine-sheet";
import { MoreSheet } from "../sheets/more-sheet";
import { SpeedSheet } from "../sheets/speed-sheet";
import { useSubtitleState } from "../subtitles/use-subtitle-state";
import { useIsLandscape } from "../use-is-landscape";

/** Leaves half a button of the second group in view, which shows that the row scrolls. */
const SCROLLING_GROUP_WIDTH_FRACTION = 0.9;

export interface ToolbarProps extends PlayerProps {
	onLock(): void;
	onOpenSubtitles(): void;
	onOpenContentMap(): void;
}

/** Two groups of buttons: two rows in portrait, one that scrolls in a short window, and one in landscape. */
export function Toolbar(props: ToolbarProps): ReactNode {
	const isLandscape = useIsLandscape();
	const isScrollable = useControlsVariant() === "compact";
	const { width } = useWindowDimensions();
	const toolGroups = { playback: usePlaybackTools(props), navigation: useNavigationTools(props) };
	const groups = Object.entries(toolGroups).map(([groupName, tools]) => (
		<View
			key={groupName}
			style={[
				styles.group,
				isLandscape && styles.iconGroup,
				isScrollable && { width: width * SCROLLING_GROUP_WIDTH_FRACTION },
			]}
		>
			{tools.map((tool) => (
				<ToolButton key={tool.label} {...tool} isCompact={isLandscape} />
			))}
		</View>
	));
	return isScrollable ? (
		<ScrollView horizontal showsHorizontalScrollIndicator={false}>
			{groups}
		</ScrollView>
	) : (
		<View style={[styles.toolbar, isLandscape && styles.singleRow]}>{groups}</View>
	);
}

function usePlaybackTools({
	session,
	video,
	onLock,
	onOpenSubtitles,
}: ToolbarProps): ToolButtonProps[] {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { display } = useAppContext();
	const isLandscape = useIsLandscape();
	const rate = useEngineState(video.engine, (snapshot) => snapshot.rate);
	const hasSubtitles = useSubtitleState(session, "primary") !== null;
	return [
		{
			icon: SpeedIcon,
			label: t("player.speed.label", { rate }),
			value: formatRate(rate),
			onPress: () => openSheet(<SpeedSheet engine={video.engine} />),
		},
		{
			icon: VolumeIcon,
			label: t("player.audio.title"),
			onPress: () => openSheet(<AudioSheet session={session} video={video} />),
		},
		{
			icon: SubtitlesIcon,
			iconVariant: hasSubtitles ? "bold" : "linear",
			label: t("subtitles.title"),
			onPress: onOpenSubtitles,
		},
		{
			icon: RotateIcon,
			label: t("player.rotate"),
			onPress: () => requestOrientation(display, isLandscape ? "portrait" : "landscape"),
		},
		{ icon: LockIcon, label: t("player.lock.title"), onPress: onLock },
	];
}

function useNavigationTools({ session, video, onOpenContentMap }: ToolbarProps): ToolButtonProps[] {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { entry, engine } = video;
	return [
		{ icon: ContentMapIcon, label: t("player.contentMap.button"), onPress: onOpenContentMap },
		{
			icon: ChaptersIcon,
			label: t("player.chapters.title"),
			onPress: () => openSheet(<ChaptersSheet video={video} />),
		},
		{
			icon: AddBookmarkIcon,
			label: t("player.bookmark"),
			onPress: () => openSheet(<BookmarksSheet mediaId={entry.item.id} engine={engine} />),
		},
		{
			icon: SwitchIcon,
			label: t("player.engine.title"),
			disabledHint: isOnDevice(entry) ? undefined : t("player.engine.localOnly"),
			onPress: () => openSheet(<EngineSheet session={session} video={video} />),
		},
		{
			icon: OptionsIcon,
			label: t("player.more"),
			onPress: () => openSheet(<MoreSheet session={session} video={video} />),
		},
	];
}

const styles = StyleSheet.create((theme) => ({
	toolbar: { padding: theme.space(1) },
	singleRow: {
		flexDirection: "row",
		justifyContent: "space-between",
		paddingVertical: 0,
		paddingHorizontal: theme.space(0.5),
	},
	group: { flexDirection: "row" },
	iconGroup: { gap: theme.space(0.5) },
}));
