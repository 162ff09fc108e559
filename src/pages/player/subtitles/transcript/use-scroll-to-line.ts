import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef } from "react";
import { useReducedMotion } from "react-native-reanimated";
import type { TranscriptLine } from "~/domain/subtitles/transcript";

/** Keeps the previous line in view above the current one. */
const LINE_VIEW_POSITION = 0.3;

interface ScrollTarget {
	lineIndex: number;
	/** The panel gets its height after the list has loaded, so a new height scrolls again. */
	listHeight: number;
	isEnabled: boolean;
}

/** Returns the ref of a list that it keeps scrolled to `lineIndex`. */
export function useScrollToLine({
	lineIndex,
	listHeight,
	isEnabled,
}: ScrollTarget): RefObject<FlashListRef<TranscriptLine> | null> {
	const listRef = useRef<FlashListRef<TranscriptLine>>(null);
	const previousIndex = useRef<number>(null);
	const isMotionReduced = useReducedMotion();

	// This also sets the first position: FlashList reapplies `initialScrollIndex` over an early scroll.
	useEffect(() => {
		if (isEnabled && listHeight > 0) {
			const isNextLine = previousIndex.current === lineIndex - 1;
			previousIndex.current = lineIndex;
			void listRef.current?.scrollToIndex({
				index: Math.max(0, lineIndex),
				viewPosition: LINE_VIEW_POSITION,
				animated: isNextLine && !isMotionReduced,
			});
		}
	}, [isEnabled, listHeight, lineIndex, isMotionReduced]);

	return listRef;
}
