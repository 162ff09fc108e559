import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionRow } from "~/components/sheet/action-row";
import { removeFromNextUp } from "~/domain/playback/continue-watching";
import type { MediaItem } from "~/models/media-item";
import { RemoveIcon } from "~/primitives/icons";
import { useHomeRows } from "~/queries/home";
import { useWorkflow } from "~/queries/use-workflow";

/** Renders nothing unless `item` is in Home's Next up row. */
export function RemoveFromNextUpAction({ item: { id, seriesId } }: { item: MediaItem }): ReactNode {
	const { t } = useTranslation();
	const { mutate } = useWorkflow(removeFromNextUp);
	const isInNextUp = useHomeRows().data?.nextUpEntries.some((entry) => entry.item.id === id);
	if (!isInNextUp || seriesId === null) {
		return null;
	}

	return (
		<ActionRow
			icon={RemoveIcon}
			label={t("home.removeFromNextUp")}
			onPress={() => mutate(seriesId)}
		/>
	);
}
