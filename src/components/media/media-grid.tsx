import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef } from "react";
import { type ScrollViewProps, useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ArtworkShape } from "~/domain/thumbnails/artwork";
import type { MediaEntry } from "~/models/media-item";
import type { PagedRows } from "~/queries/use-database-query";
import { ErrorState } from "../error-state";
import { getPagedListProps } from "../paged-list-props";
import { ScreenScrollView, useScreenScrollProps } from "../screen/screen-scroll";
import { MediaTile } from "./media-tile";

const MIN_COLUMN_COUNTS: Record<ArtworkShape, number> = { portrait: 3, landscape: 2 };
/** Each of these window widths adds one column. */
const COLUMN_BREAKPOINTS = [576, 768, 992];
/** From this text size, the grid has one column fewer so that titles stay readable. */
const LARGE_FONT_SCALE = 1.3;
const SKELETON_ENTRIES = Array.from({ length: 12 }, () => null);

interface MediaGridProps extends Pick<ScrollViewProps, "refreshControl"> {
	entries: PagedRows<MediaEntry>;
	shape?: ArtworkShape;
	emptyState: ReactNode;
	onEntryPress(entry: MediaEntry): void;
}

/** The scrolling content of a `Screen` that lists entries, with its loading, empty and error states. */
export function MediaGrid({
	entries,
	shape = "portrait",
	emptyState,
	refreshControl,
	onEntryPress,
}: MediaGridProps): ReactNode {
	const { rows, listKey, error, setFirstVisibleIndex, refetch } = entries;
	const listRef = useRef<FlashListRef<MediaEntry | null>>(null);
	const scrollProps = useScreenScrollProps();
	const columnCount = useColumnCount(shape);

	useEffect(() => {
		if (listKey !== undefined) {
			listRef.current?.scrollToTop({ animated: false });
		}
	}, [listKey]);

	if (error || rows?.length === 0) {
		return (
			<ScreenScrollView refreshControl={refreshControl}>
				{error ? <ErrorState error={error} onRetry={refetch} /> : emptyState}
			</ScreenScrollView>
		);
	}
	return (
		<View style={styles.grid}>
			<FlashList<MediaEntry | null>
				{...scrollProps}
				{...getPagedListProps(setFirstVisibleIndex)}
				ref={listRef}
				testID="media-grid"
				data={rows ?? SKELETON_ENTRIES}
				numColumns={columnCount}
				keyExtractor={(entry, index) => entry?.item.id ?? String(index)}
				refreshControl={refreshControl}
				renderItem={({ item: entry }) => (
					<View style={styles.cell}>
						<MediaTile entry={entry} shape={shape} onPress={onEntryPress} />
					</View>
				)}
			/>
		</View>
	);
}

function useColumnCount(shape: ArtworkShape): number {
	const { width, fontScale } = useWindowDimensions();
	const addedCount = COLUMN_BREAKPOINTS.filter((breakpoint) => width >= breakpoint).length;
	return MIN_COLUMN_COUNTS[shape] + addedCount - (fontScale >= LARGE_FONT_SCALE ? 1 : 0);
}

const styles = StyleSheet.create((theme) => ({
	grid: { flex: 1, paddingHorizontal: theme.screenMargin - theme.space(0.5) },
	cell: { paddingHorizontal: theme.space(0.5), paddingBottom: theme.space(1.5) },
}));
