import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { FlatList, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";
import { createMapRows, findRowIndex } from "~/domain/frames/content-map";
import { clamp } from "~/formats/clamp";
import type { Size } from "~/formats/geometry";
import { usePinchSteps } from "../gestures/use-pinch-steps";
import { CHAPTER_HEADING_HEIGHT, FrameRow, type MapContent, TILE_PADDING } from "./frame-row";
import { getOffsetAtTime, getTimeAtOffset, layOutRows } from "./grid-layout";
import type { MapViewport } from "./use-map-viewport";

const PINCH_STEP_SCALE = 1.5;
const MIN_COLUMN_COUNT = 3;
const TARGET_TILE_HEIGHT = 72;
const MIN_TILE_WIDTH = 84;
const ORIGIN = { x: 0, y: 0 };

interface TileLayout {
	columnCount: number;
	tileWidth: number;
	tileHeight: number;
}

interface FrameGridProps {
	content: MapContent;
	viewport: MapViewport;
}

export function FrameGrid({ content, viewport }: FrameGridProps): ReactNode {
	const [size, setSize] = useState<Size>({ width: 0, height: 0 });
	const pinch = usePinchSteps(PINCH_STEP_SCALE, (direction, focalY) =>
		viewport.zoomByStep(direction, clamp(focalY / size.height, 0, 1)),
	);
	return (
		<GestureDetector gesture={pinch}>
			<View
				testID="frame-grid"
				style={styles.grid}
				onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
			>
				{size.width > 0 && (
					<FrameList
						key={`${viewport.intervalSec}/${size.width}`}
						content={content}
						viewport={viewport}
						size={size}
					/>
				)}
			</View>
		</GestureDetector>
	);
}

/** Row heights are computed, not measured, so that a time converts exactly to a scroll offset and back. */
function FrameList({ content, viewport, size }: FrameGridProps & { size: Size }): ReactNode {
	const listRef = useRef<FlatList>(null);
	const { intervalSec, anchor, setVisibleRange } = viewport;
	const { durationSec, chapters, provider } = content;
	const { columnCount, tileWidth, tileHeight } = fitTiles(size.width, provider.source.aspectRatio);
	const rows = layOutRows(
		createMapRows({ durationSec, intervalSec, columnCount, chapters }),
		tileHeight,
		CHAPTER_HEADING_HEIGHT,
	);
	const maxOffset = Math.max(0, getOffsetAtTime(rows, durationSec) - size.height);
	const anchorOffset = clamp(
		getOffsetAtTime(rows, anchor.timeSec) - anchor.viewFraction * size.height,
		0,
		maxOffset,
	);
	const [initialRowIndex] = useState(() => findRowIndex(rows, getTimeAtOffset(rows, anchorOffset)));

	function reportOffset(offset: number): void {
		setVisibleRange({
			startSec: getTimeAtOffset(rows, offset),
			endSec: getTimeAtOffset(rows, offset + size.height),
		});
	}

	function scrollToAnchor(): void {
		listRef.current?.scrollToOffset({ offset: anchorOffset, animated: false });
		reportOffset(anchorOffset);
	}

	const handleAnchorChange = useEffectEvent(scrollToAnchor);
	useEffect(() => handleAnchorChange(), [anchor]);

	return (
		<FlatList
			ref={listRef}
			data={rows}
			keyExtractor={(row) => String(row.startSec)}
			getItemLayout={(_, index) => ({
				index,
				offset: rows[index]?.offset ?? 0,
				length: rows[index]?.height ?? 0,
			})}
			initialScrollIndex={initialRowIndex}
			initialNumToRender={Math.ceil(size.height / tileHeight) + 1}
			// Each mounted tile requests a frame, so few rows are kept outside the screen.
			windowSize={2}
			// With `contentOffset` the list does not scroll to `initialScrollIndex` itself.
			contentOffset={ORIGIN}
			contentContainerStyle={{ height: getOffsetAtTime(rows, durationSec) }}
			onContentSizeChange={scrollToAnchor}
			onScroll={({ nativeEvent }) => reportOffset(nativeEvent.contentOffset.y)}
			scrollEventThrottle={32}
			renderItem={({ item }) => (
				<FrameRow
					row={item}
					content={content}
					intervalSec={intervalSec}
					tileWidth={tileWidth}
					tileHeight={tileHeight}
				/>
			)}
		/>
	);
}

function fitTiles(gridWidth: number, aspectRatio: number): TileLayout {
	const targetTileWidth = Math.max(MIN_TILE_WIDTH, TARGET_TILE_HEIGHT * aspectRatio);
	const columnCount = Math.max(MIN_COLUMN_COUNT, Math.round(gridWidth / targetTileWidth));
	const tileWidth = gridWidth / columnCount;
	const tileHeight = Math.round((tileWidth - 2 * TILE_PADDING) / aspectRatio + 2 * TILE_PADDING);
	return { columnCount, tileWidth, tileHeight };
}

const styles = StyleSheet.create((theme) => ({
	grid: { flex: 1, marginHorizontal: theme.screenMargin - TILE_PADDING },
}));
