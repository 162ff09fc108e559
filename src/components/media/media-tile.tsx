import type { ReactNode } from "react";
import { isAvailable } from "~/domain/library/availability";
import type { ArtworkShape } from "~/domain/thumbnails/artwork";
import type { MediaEntry } from "~/models/media-item";
import { Tile, TileSkeleton } from "../tile";
import { Artwork } from "./artwork";
import { ArtworkBadges } from "./artwork-badges";
import { MediaActionSheet } from "./media-action-sheet";
import { getAccessibleLabel, getMediaCaption, getTileLines } from "./media-caption";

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
	const fullCaption = getMediaCaption(entry, { showsTimeLeft: shape === "landscape" });
	const isDimmed = !isAvailable(entry);
	return (
		<Tile
			testID="media-tile"
			{...getTileLines(entry, shape)}
			label={getAccessibleLabel(entry, [item.title, fullCaption])}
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
