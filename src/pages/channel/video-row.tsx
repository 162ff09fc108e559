import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "~/components/list-row";
import { Artwork } from "~/components/media/artwork";
import { ArtworkBadges } from "~/components/media/artwork-badges";
import { MediaActionSheet } from "~/components/media/media-action-sheet";
import { getMediaCaption } from "~/components/media/media-caption";
import { MediaListRowSkeleton } from "~/components/media/media-list-row-skeleton";
import { MoreButton } from "~/components/more-button";
import { isAvailable } from "~/domain/library/availability";
import type { MediaEntry } from "~/models/media-item";
import { useSheet } from "~/state/sheet";
import { joinCaptionParts } from "~/translations/format-text";

const ARTWORK_WIDTH = 104;

interface VideoRowProps {
	/** Undefined renders a skeleton. */
	entry: MediaEntry | undefined;
	onPress(): void;
}

export function VideoRow({ entry, onPress }: VideoRowProps): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	if (!entry) {
		return <MediaListRowSkeleton shape="landscape" artworkWidth={ARTWORK_WIDTH} />;
	}

	const { item } = entry;
	const isDimmed = !isAvailable(entry);
	const openActionSheet = (): void => openSheet(<MediaActionSheet entry={entry} />);
	return (
		<ListRow
			title={item.title}
			titleColor={isDimmed ? "secondaryText" : "text"}
			caption={joinCaptionParts(isDimmed && t("media.unavailable"), getMediaCaption(entry))}
			leading={
				<Artwork item={item} shape="landscape" width={ARTWORK_WIDTH} isDimmed={isDimmed}>
					<ArtworkBadges entry={entry} />
				</Artwork>
			}
			actions={<MoreButton name={item.title} onPress={openActionSheet} />}
			onPress={onPress}
			onLongPress={openActionSheet}
		/>
	);
}
