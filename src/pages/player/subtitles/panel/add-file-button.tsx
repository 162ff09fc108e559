import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PlaybackSession } from "~/domain/playback/playback-session";
import { processPickedFiles } from "~/domain/storage/process-picked-files";
import type { TrackRole } from "~/domain/subtitles/track-selection";
import { Button } from "~/primitives/button";
import { AddIcon } from "~/primitives/icons";
import { useWorkflow } from "~/queries/use-workflow";

interface AddFileButtonProps {
	session: PlaybackSession;
	/** The role in which the added file is selected. */
	trackRole: TrackRole;
	onAdded?(): void;
}

export function AddFileButton({ session, trackRole, onAdded }: AddFileButtonProps): ReactNode {
	const { t } = useTranslation();
	const addition = useWorkflow(async (context) => {
		const isAdded = await processPickedFiles(context, (files) =>
			session.subtitles.addFiles(trackRole, files),
		);
		if (isAdded) {
			onAdded?.();
		}
	});
	return (
		<Button
			variant="tonal"
			icon={AddIcon}
			label={t("subtitles.picker.addFile")}
			isBusy={addition.isPending}
			onPress={addition.mutate}
		/>
	);
}
