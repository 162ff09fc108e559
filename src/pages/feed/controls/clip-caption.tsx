import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useEngineState } from "~/components/playback/use-engine-state";
import type { MediaItem } from "~/models/media-item";
import { Text } from "~/primitives/text";
import type { PlaybackEngine, PlaybackSnapshot } from "~/services/playback-engine";
import { formatTimecode, joinCaptionParts } from "~/translations/format-text";

interface ClipCaptionProps {
	item: MediaItem;
	engine: PlaybackEngine | undefined;
}

export function ClipCaption({ item, engine }: ClipCaptionProps): ReactNode {
	const dateText = format(item.addedAt, "d MMMM yyyy");
	return (
		<View style={styles.caption}>
			<Text testID="clip-title" variant="item" numberOfLines={2} style={styles.title}>
				{item.title}
			</Text>
			<Text variant="caption" isTabular numberOfLines={1} style={styles.details}>
				{engine ? <DateAndProgress dateText={dateText} engine={engine} /> : dateText}
			</Text>
		</View>
	);
}

function DateAndProgress({
	dateText,
	engine,
}: {
	dateText: string;
	engine: PlaybackEngine;
}): ReactNode {
	return joinCaptionParts(dateText, useEngineState(engine, formatProgress));
}

function formatProgress({ positionSec, durationSec }: PlaybackSnapshot): string | null {
	return durationSec === null
		? null
		: `${formatTimecode(positionSec)} / ${formatTimecode(durationSec)}`;
}

const styles = StyleSheet.create((theme) => ({
	caption: { gap: theme.space(0.5), marginBottom: -theme.space(0.75), pointerEvents: "none" },
	title: { fontSize: 17, lineHeight: 22 },
	details: { opacity: 0.85 },
}));
