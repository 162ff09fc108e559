import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FrameImage, useFrameIndex } from "~/components/playback/frame-image";
import type { ContentMapRow } from "~/domain/frames/content-map";
import type { FrameProvider } from "~/domain/frames/frame-provider";
import type { Bookmark } from "~/models/bookmark";
import type { Chapter } from "~/models/timeline";
import { BookmarkIcon } from "~/primitives/custom-icons";
import { Icon } from "~/primitives/icon";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { formatTimecode, joinCaptionParts } from "~/translations/format-text";
import { formatChapterName } from "../player-text";

export const CHAPTER_HEADING_HEIGHT = 40;
export const TILE_PADDING = 3;

export interface MapContent {
	provider: FrameProvider;
	durationSec: number;
	positionSec: number;
	chapters: Chapter[];
	bookmarks: Bookmark[];
	onSelect(timeSec: number): void;
}

interface TileLayoutProps {
	content: MapContent;
	intervalSec: number;
	tileWidth: number;
	tileHeight: number;
}

export function FrameRow({
	row,
	...tileProps
}: TileLayoutProps & { row: ContentMapRow }): ReactNode {
	return (
		<>
			{row.chapterIndex !== null && (
				<View style={styles.heading}>
					<Text role="heading" variant="item" numberOfLines={1} maxFontSizeMultiplier={1.5}>
						{formatChapterName(tileProps.content.chapters, row.chapterIndex)}
					</Text>
				</View>
			)}
			<View style={styles.row}>
				{row.frameTimesSec.map((timeSec) => (
					<FrameTile key={timeSec} {...tileProps} timeSec={timeSec} />
				))}
			</View>
		</>
	);
}

function FrameTile({
	content,
	intervalSec,
	tileWidth,
	tileHeight,
	timeSec,
}: TileLayoutProps & { timeSec: number }): ReactNode {
	const { t } = useTranslation();
	const { provider, positionSec, bookmarks, onSelect } = content;
	const frameIndex = useFrameIndex({ provider, timeSec });
	const containsTime = (otherSec: number): boolean =>
		otherSec >= timeSec && otherSec < timeSec + intervalSec;
	const bookmark = bookmarks.find((candidate) => containsTime(candidate.timeSec));
	const time = formatTimecode(timeSec);

	return (
		<Pressable
			aria-label={joinCaptionParts(t("player.contentMap.playFrom", { time }), bookmark?.name)}
			onPress={() => onSelect(timeSec)}
			style={styles.tile(tileWidth, tileHeight)}
		>
			<View style={styles.frame}>
				<FrameImage provider={provider} frameIndex={frameIndex} />
				{containsTime(positionSec) && <View style={styles.currentOutline} />}
				<View style={[styles.badge, styles.timeBadge]}>
					<Text variant="badge" color="onArtwork" isTabular>
						{time}
					</Text>
				</View>
				{bookmark && (
					<View style={[styles.badge, styles.bookmarkBadge]}>
						<Icon icon={BookmarkIcon} variant="bold" color="onArtwork" size={14} />
					</View>
				)}
			</View>
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	heading: {
		height: CHAPTER_HEADING_HEIGHT,
		justifyContent: "flex-end",
		padding: TILE_PADDING,
		paddingBottom: theme.space(0.75),
	},
	row: { flexDirection: "row" },
	tile: (width: number, height: number) => ({ width, height, padding: TILE_PADDING }),
	frame: { flex: 1, overflow: "hidden", borderRadius: theme.radius.control },
	currentOutline: {
		...StyleSheet.absoluteFillObject,
		borderWidth: 2,
		borderColor: theme.colors.onArtwork,
		borderRadius: theme.radius.control,
	},
	badge: { position: "absolute", borderRadius: 6, backgroundColor: theme.colors.overlay },
	timeBadge: { left: 5, bottom: 5, paddingHorizontal: 6, paddingVertical: 2 },
	bookmarkBadge: { right: 5, top: 5, padding: 3 },
}));
