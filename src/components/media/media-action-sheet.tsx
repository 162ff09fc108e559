import type { ReactNode } from "react";
import { isImportedVideo } from "~/domain/imports/delete-imports";
import type { MediaEntry } from "~/models/media-item";
import { ListRow } from "../list-row";
import { SheetBody } from "../sheet/sheet-body";
import { DeleteImportAction } from "./actions/delete-import-action";
import { PlayActions } from "./actions/play-actions";
import { Artwork } from "./artwork";
import { getMediaCaption } from "./media-caption";

/** The one action sheet for every kind of item. Each action is a component in `actions/`. */
export function MediaActionSheet({ entry }: { entry: MediaEntry }): ReactNode {
	const { item } = entry;
	return (
		<SheetBody
			title={item.title}
			header={
				<ListRow
					title={item.title}
					caption={getMediaCaption(entry)}
					leading={<Artwork item={item} shape="portrait" width={44} />}
					hasDivider={false}
				/>
			}
		>
			<PlayActions entry={entry} />
			{isImportedVideo(entry) && <DeleteImportAction item={item} />}
		</SheetBody>
	);
}
