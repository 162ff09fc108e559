import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionRow } from "~/components/sheet/action-row";
import { setFavourite } from "~/domain/library/favourites";
import type { MediaEntry } from "~/models/media-item";
import { StarIcon } from "~/primitives/custom-icons";
import { useWorkflow } from "~/queries/use-workflow";
import type { MediaAction } from "./media-action";

export function useFavouriteAction({ item, isFavourite }: MediaEntry): MediaAction {
	const { t } = useTranslation();
	const { mutate } = useWorkflow(setFavourite);
	return {
		icon: StarIcon,
		iconVariant: isFavourite ? "bold" : "linear",
		label: t(isFavourite ? "media.removeFavourite" : "media.addFavourite"),
		onPress: () => mutate({ mediaId: item.id, isFavourite: !isFavourite }),
	};
}

export function FavouriteAction({ entry }: { entry: MediaEntry }): ReactNode {
	return <ActionRow {...useFavouriteAction(entry)} />;
}
