import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { listScopeClipIds } from "~/database/browse-repository";
import { listFavouriteClipIds } from "~/database/favourite-repository";
import { searchClipIds } from "~/database/search-repository";
import type { BrowseLocation, PlayOrder } from "~/models/browse-scope";
import type { FeedScope } from "~/models/feed-scope";
import { useOptionalEntry } from "~/queries/library";
import { useSource } from "~/queries/sources";
import { useBrowseOptions } from "~/state/browse-options";
import { Feed, type FeedProps } from "./feed";

export function SwipeFeedPage({
	firstId,
	scope,
}: {
	firstId: string;
	scope: FeedScope;
}): ReactNode {
	const { t } = useTranslation();
	switch (scope.type) {
		case "library":
			return <LibraryFeed firstId={firstId} location={scope} searchText={scope.searchText} />;
		case "search":
			return (
				<CrossSourceFeed
					firstId={firstId}
					title={t("feed.searchTitle", { searchText: scope.searchText })}
					listClipIds={(database) => searchClipIds(database, scope.searchText)}
				/>
			);
		case "favourites":
			return (
				<CrossSourceFeed
					firstId={firstId}
					title={t("feed.favouritesTitle")}
					listClipIds={listFavouriteClipIds}
				/>
			);
	}
}

interface LibraryFeedProps {
	firstId: string;
	location: BrowseLocation;
	searchText: string;
}

/** Shares its sort, filter and play order with the folder's Library. */
function LibraryFeed({ firstId, location, searchText }: LibraryFeedProps): ReactNode {
	const [options, updateOptions] = useBrowseOptions(location);
	const { data: source } = useSource(location.sourceId);
	const { data: folder } = useOptionalEntry(location.folderId);
	return (
		<Feed
			firstId={firstId}
			title={(folder === null ? source?.name : folder?.item.title) ?? ""}
			playOrder={options.playOrder}
			listClipIds={(database) =>
				listScopeClipIds(database, { ...location, ...options, searchText })
			}
			onPlayOrderChange={(playOrder) => updateOptions({ playOrder })}
		/>
	);
}

/** Has no folder to save its play order for. */
function CrossSourceFeed(props: Omit<FeedProps, "playOrder" | "onPlayOrderChange">): ReactNode {
	const [playOrder, setPlayOrder] = useState<PlayOrder>("sequential");
	return <Feed {...props} playOrder={playOrder} onPlayOrderChange={setPlayOrder} />;
}
