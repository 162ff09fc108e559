import { deleteFavourite, insertFavourite } from "~/database/favourite-repository";
import type { AppContext } from "../app-context";

export function setFavourite(
	{ database }: AppContext,
	{ mediaId, isFavourite }: { mediaId: string; isFavourite: boolean },
): Promise<void> {
	return isFavourite ? insertFavourite(database, mediaId) : deleteFavourite(database, mediaId);
}
