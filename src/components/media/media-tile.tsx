import type { ReactNode } from "react";
import { isAvailable } from "~/domain/library/availability";
import type { ArtworkShape } from "~/domain/thumbnails/artwork";
import type { MediaEntry } from "~/models/media-item";
import { Tile, TileSkeleton } from "../tile";
import { Artwork } from "./artwork";
import { ArtworkBadges } from "./artwork-badges";
import { MediaActionSheet } from "./media-action-sheet";
import { getAccessibleLabel, getMediaCaption } from "./media-caption";

interface MediaTileProps {
	/** Null renders a skeleton. */
	entry: MediaEntry | null;
	shape: ArtworkShape;
	onPress(entry: MediaEntry): void;
}

/** The one tile for every kind of item. A long press opens its action sheet. */
export function MediaTile({ entry, shape, onPress }: MediaTileProps): ReactNode {
	if (!entry) {
		return (
			<TileSkeleton>
				<Artwork item={undefined} shape={shape} />
			</TileSkeleton>
		);
	}

	const { item } = entry;
	// A poster is too narrow for the time left, and its progress bar tells the same.
	const caption = getMediaCaption(entry, { showsTimeLeft: shape === "landscape" });
	const isDimmed = !isAvailable(entry);
	return (
		<Tile
			testID="media-tile"
			title={item.title}
			caption={caption}
			label={getAccessibleLabel(entry, [item.title, caption])}
			actionSheet={<MediaActionSheet entry={entry} />}
			isDimmed={isDimmed}
			onPress={() => onPress(entry)}
		>
			<Artwork item={item} shape={shape} isDimmed={isDimmed}>
				<ArtworkBadges entry={entry} showsEpisodeNumber={shape === "portrait"} />
			</Artwork>
		</Tile>
	);
}
