import type { ReactNode } from "react";
import { isInContinue } from "~/domain/playback/continue-watching";
import { isVideo, type MediaEntry } from "~/models/media-item";
import { getOwnedItemKind } from "~/models/source";
import { BookmarksAction } from "../bookmarks/bookmarks-action";
import { ListRow } from "../list-row";
import { SheetBody } from "../sheet/sheet-body";
import { ChannelAction } from "./actions/channel-action";
import { DeleteImportAction } from "./actions/delete-import-action";
import { DownloadActions } from "./actions/download-actions";
import { FavouriteAction } from "./actions/favourite-action";
import { LinkActions } from "./actions/link-actions";
import { OpenSeriesAction } from "./actions/open-series-action";
import { PinAction } from "./actions/pin-action";
import { PlayActions, PlayFolderAction, PlaySeriesActions } from "./actions/play-actions";
import { RemoveFromContinueAction } from "./actions/remove-from-continue-action";
import { RemoveFromNextUpAction } from "./actions/remove-from-next-up-action";
import { WatchedActions } from "./actions/watched-action";
import { Artwork } from "./artwork";
import { getMediaCaption } from "./media-caption";

/** The one action sheet for every kind of item. Each action is a component in `actions/`. */
export function MediaActionSheet({ entry }: { entry: MediaEntry }): ReactNode {
	const { item } = entry;
	const ownedItemKind = isVideo(item) ? getOwnedItemKind(entry.source) : undefined;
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
			{isVideo(item) && <PlayActions entry={entry} />}
			{item.kind === "series" && <PlaySeriesActions seriesId={item.id} />}
			{item.kind === "folder" && <PlayFolderAction folder={item} />}
			{item.kind === "folder" && <PinAction sourceId={item.sourceId} folderId={item.id} />}
			{item.kind === "episode" && <RemoveFromNextUpAction item={item} />}
			{isInContinue(entry) && <RemoveFromContinueAction mediaId={item.id} />}
			<DownloadActions entry={entry} />
			<ChannelAction mediaId={item.id} />
			<FavouriteAction entry={entry} />
			{item.kind !== "folder" && <WatchedActions entry={entry} />}
			{isVideo(item) && <BookmarksAction item={item} />}
			{item.seriesId !== null && <OpenSeriesAction seriesId={item.seriesId} />}
			{ownedItemKind === "copy" && <DeleteImportAction item={item} />}
			{ownedItemKind === "link" && <LinkActions item={item} />}
		</SheetBody>
	);
}
