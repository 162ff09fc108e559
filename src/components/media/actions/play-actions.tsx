import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionRow } from "~/components/sheet/action-row";
import { isAvailable } from "~/domain/library/availability";
import { isResumable } from "~/domain/playback/progress-rules";
import type { MediaEntry, MediaItem } from "~/models/media-item";
import { PlayIcon } from "~/primitives/custom-icons";
import { RestartIcon } from "~/primitives/icons";
import { useSeriesDetail } from "~/queries/library";
import { useWorkflow } from "~/queries/use-workflow";
import { useBrowseOptions } from "~/state/browse-options";
import { playScope } from "../media-navigation";
import { getPlayLabel } from "../play-label";
import { useMediaNavigation } from "../use-media-navigation";

export function PlayActions({ entry }: { entry: MediaEntry }): ReactNode {
	const { t } = useTranslation();
	const { openPlayer } = useMediaNavigation();
	const mediaId = entry.item.id;
	if (!isAvailable(entry)) {
		return null;
	}
	return (
		<>
			<ActionRow
				icon={PlayIcon}
				label={getPlayLabel(entry)}
				onPress={() => openPlayer({ mediaId })}
			/>
			{isResumable(entry) && (
				<ActionRow
					icon={RestartIcon}
					label={t("media.playFromStart")}
					onPress={() => openPlayer({ mediaId, startPositionSec: 0 })}
				/>
			)}
		</>
	);
}

export function PlaySeriesActions({ seriesId }: { seriesId: string }): ReactNode {
	const startEpisode = useSeriesDetail(seriesId).data?.startEpisode;
	return startEpisode && <PlayActions entry={startEpisode} />;
}

/** Plays the folder as its Library's Play all would. */
export function PlayFolderAction({ folder }: { folder: MediaItem }): ReactNode {
	const { t } = useTranslation();
	const location = { sourceId: folder.sourceId, folderId: folder.id };
	const [options] = useBrowseOptions(location);
	const { mutate: startPlayback } = useWorkflow(playScope);
	const scope = { ...location, ...options, searchText: "" };
	return (
		<ActionRow icon={PlayIcon} label={t("library.playAll")} onPress={() => startPlayback(scope)} />
	);
}
