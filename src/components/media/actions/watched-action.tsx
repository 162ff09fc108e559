import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionRow } from "~/components/sheet/action-row";
import { ConfirmationSheet } from "~/components/sheet/confirmation-sheet";
import { setWatched } from "~/domain/library/watched";
import { getPlayedFraction } from "~/domain/playback/progress-rules";
import type { MediaEntry } from "~/models/media-item";
import { CheckIcon, ClearIcon } from "~/primitives/icons";
import { useWorkflow } from "~/queries/use-workflow";
import { useSheet } from "~/state/sheet";
import type { MediaAction } from "./media-action";

/** Sets the entry to `isWatched`. For a series it asks first, because its progress cannot be restored. */
export function useWatchedAction(entry: MediaEntry, isWatched: boolean): MediaAction {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { mutate } = useWorkflow(setWatched);
	const change = { entry, isWatched };
	const label = t(isWatched ? "media.markWatched" : "media.markUnwatched");
	const confirmation = (
		<ConfirmationSheet
			title={t(`media.markSeries.${isWatched ? "watchedTitle" : "unwatchedTitle"}`, {
				title: entry.item.title,
			})}
			message={t("media.markSeries.message")}
			confirmLabel={label}
			onConfirm={(context) => setWatched(context, change)}
		/>
	);
	return {
		icon: CheckIcon,
		iconVariant: entry.isWatched ? "bold" : "linear",
		label,
		onPress: () => (entry.item.kind === "series" ? openSheet(confirmation) : mutate(change)),
	};
}

/** An entry that may be partly watched offers both actions. */
export function WatchedActions({ entry }: { entry: MediaEntry }): ReactNode {
	const markWatched = useWatchedAction(entry, true);
	const markUnwatched = useWatchedAction(entry, false);
	const mayHaveProgress =
		entry.isWatched || entry.item.kind === "series" || getPlayedFraction(entry) > 0;
	return (
		<>
			{!entry.isWatched && <ActionRow {...markWatched} />}
			{mayHaveProgress && <ActionRow {...markUnwatched} icon={ClearIcon} />}
		</>
	);
}
