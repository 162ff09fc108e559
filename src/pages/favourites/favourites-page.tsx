import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BrowseSourcesButton } from "~/components/browse-sources-button";
import { EmptyState } from "~/components/empty-state";
import { MediaGrid } from "~/components/media/media-grid";
import { useMediaNavigation } from "~/components/media/use-media-navigation";
import { Screen } from "~/components/screen/screen";
import { StarIcon } from "~/primitives/custom-icons";
import { useFavouriteEntries } from "~/queries/home";

export function FavouritesPage(): ReactNode {
	const { t } = useTranslation();
	const { openEntry } = useMediaNavigation();
	const entries = useFavouriteEntries();
	const emptyState = (
		<EmptyState
			icon={StarIcon}
			title={t("home.noFavourites.title")}
			message={t("home.noFavourites.message")}
		>
			<BrowseSourcesButton />
		</EmptyState>
	);
	return (
		<Screen title={t("home.favourites")} backdropItem={entries.rows?.[0]?.item}>
			<MediaGrid
				entries={entries}
				emptyState={emptyState}
				onEntryPress={(entry) => openEntry(entry, { type: "favourites" })}
			/>
		</Screen>
	);
}
