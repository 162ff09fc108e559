import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ValueRow } from "~/components/option-row";
import type { PlaybackSession } from "~/domain/playback/playback-session";
import { TRACK_ROLES, type TrackRole } from "~/domain/subtitles/track-selection";
import { formatTrackSummary } from "../subtitle-text";
import { useSubtitleState } from "../use-subtitle-state";
import { OffsetRow } from "./offset-row";

interface TrackSettingsProps {
	session: PlaybackSession;
	onOpenPicker(role: TrackRole): void;
}

export function TrackSettings(props: TrackSettingsProps): ReactNode {
	return (
		<>
			{TRACK_ROLES.map((role) => (
				<TrackRow key={role} {...props} trackRole={role} />
			))}
			<OffsetRow session={props.session} />
		</>
	);
}

function TrackRow({
	session,
	trackRole,
	onOpenPicker,
}: TrackSettingsProps & { trackRole: TrackRole }): ReactNode {
	const { t } = useTranslation();
	const selection = useSubtitleState(session, trackRole);
	const isListing = useSubtitleState(session, "isListing");
	const emptyValue = t(isListing ? "common.loading" : "common.off");
	return (
		<ValueRow
			title={t(`subtitles.roles.${trackRole}`)}
			value={selection ? formatTrackSummary(selection.track) : emptyValue}
			isCompact
			onPress={() => onOpenPicker(trackRole)}
		/>
	);
}
