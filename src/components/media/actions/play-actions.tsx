import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionRow } from "~/components/sheet/action-row";
import { isResumable } from "~/domain/playback/progress-rules";
import type { MediaEntry } from "~/models/media-item";
import { PlayIcon } from "~/primitives/custom-icons";
import { RestartIcon } from "~/primitives/icons";
import { openPlayer } from "../media-navigation";

export function PlayActions({ entry }: { entry: MediaEntry }): ReactNode {
	const { t } = useTranslation();
	const mediaId = entry.item.id;
	const canResume = isResumable(entry);
	return (
		<>
			<ActionRow
				icon={PlayIcon}
				label={t(canResume ? "media.resume" : "media.play")}
				onPress={() => openPlayer({ mediaId })}
			/>
			{canResume && (
				<ActionRow
					icon={RestartIcon}
					label={t("media.playFromStart")}
					onPress={() => openPlayer({ mediaId, startPositionSec: 0 })}
				/>
			)}
		</>
	);
}
