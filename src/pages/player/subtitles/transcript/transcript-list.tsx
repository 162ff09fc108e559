import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useEngineState } from "~/components/playback/use-engine-state";
import { playLine } from "~/domain/subtitles/line-playback";
import { findCurrentLineIndex, type TranscriptLine } from "~/domain/subtitles/transcript";
import { Button } from "~/primitives/button";
import type { PlayerProps } from "../../player-props";
import { useSubtitleState } from "../use-subtitle-state";
import { TranscriptRow } from "./transcript-row";
import { useScrollToLine } from "./use-scroll-to-line";

interface TranscriptListProps extends PlayerProps {
	/** `allLines`, or the matches of `pattern`. */
	lines: TranscriptLine[];
	allLines: TranscriptLine[];
	pattern: RegExp | null;
}

/** Follows the current line, except during a search and after the user has scrolled. */
export function TranscriptList({
	session,
	video,
	lines,
	allLines,
	pattern,
}: TranscriptListProps): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const keyboardHeight = useKeyboardState(({ height }) => height);
	const offsetMs = useSubtitleState(session, "offsetMs");
	const currentIndex = useEngineState(video.engine, ({ positionSec }) =>
		findCurrentLineIndex(allLines, positionSec, offsetMs),
	);
	const [isLaidOut, setIsLaidOut] = useState(false);
	const [listHeight, setListHeight] = useState(0);
	const [hasScrolled, setHasScrolled] = useState(false);
	const isFollowing = isLaidOut && !hasScrolled && !pattern && lines.length > 0;

	const listRef = useScrollToLine({ lineIndex: currentIndex, listHeight, isEnabled: isFollowing });

	function selectLine(line: TranscriptLine): void {
		Keyboard.dismiss();
		setHasScrolled(false);
		playLine(session, line);
	}

	return (
		<View
			style={styles.list}
			onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
			onTouchMove={() => setHasScrolled(true)}
		>
			<FlashList
				ref={listRef}
				data={lines}
				renderItem={({ item }) => (
					<TranscriptRow
						line={item}
						offsetMs={offsetMs}
						pattern={pattern}
						isCurrent={item === allLines[currentIndex]}
						onPress={selectLine}
					/>
				)}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={{ paddingBottom: Math.max(insets.bottom, keyboardHeight) }}
				onLoad={() => setIsLaidOut(true)}
				onScrollBeginDrag={() => setHasScrolled(true)}
			/>
			{hasScrolled && !pattern && (
				<View style={styles.followButton(insets.bottom)}>
					<Button
						size="small"
						label={t("subtitles.transcript.follow")}
						onPress={() => setHasScrolled(false)}
					/>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	list: { flex: 1 },
	followButton: (bottom: number) => ({ position: "absolute", bottom, alignSelf: "center" }),
});
