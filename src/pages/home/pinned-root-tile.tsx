import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PinAction } from "~/components/media/actions/pin-action";
import { Artwork } from "~/components/media/artwork";
import { SheetBody } from "~/components/sheet/sheet-body";
import { SOURCE_ICONS } from "~/components/source-icons";
import { openLibrary } from "~/components/source-navigation";
import { Tile } from "~/components/tile";
import type { PinnedRoot } from "~/domain/library/pinned-folders";
import { Icon } from "~/primitives/icon";

export function PinnedRootTile({ source, coverItem }: PinnedRoot): ReactNode {
	const { t } = useTranslation();
	const caption = t(`sources.types.${source.type}`);
	const isDimmed = source.status !== "ok";

	return (
		<Tile
			title={source.name}
			caption={caption}
			label={`${source.name}, ${caption}`}
			actionSheet={
				<SheetBody title={source.name}>
					<PinAction sourceId={source.id} folderId={null} />
				</SheetBody>
			}
			isDimmed={isDimmed}
			onPress={() => openLibrary(source.id)}
		>
			<Artwork item={coverItem ?? undefined} shape="portrait" isDimmed={isDimmed}>
				{!coverItem && <Icon icon={SOURCE_ICONS[source.type]} color="secondaryText" size={28} />}
			</Artwork>
		</Tile>
	);
}
