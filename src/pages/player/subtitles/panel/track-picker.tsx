import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ListRow } from "~/components/list-row";
import { useEngineState } from "~/components/playback/use-engine-state";
import { ConfirmationSheet } from "~/components/sheet/confirmation-sheet";
import { OptionList } from "~/components/sheet/option-sheet";
import { SheetSection } from "~/components/sheet/sheet-body";
import type { PlaybackSession } from "~/domain/playback/playback-session";
import { type AddedTrack, isAddedTrack } from "~/domain/subtitles/added-tracks";
import { appendNativeTracks } from "~/domain/subtitles/native-tracks";
import { canFillRole, type TrackRole } from "~/domain/subtitles/track-selection";
import { Button } from "~/primitives/button";
import { DeleteIcon } from "~/primitives/icons";
import { Spinner } from "~/primitives/spinner";
import { useSheet } from "~/state/sheet";
import { getErrorText } from "~/translations/error-text";
import type { PlayerProps } from "../../player-props";
import { formatTrackCaption, formatTrackName } from "../subtitle-text";
import { useSubtitleState } from "../use-subtitle-state";
import { AddFileButton } from "./add-file-button";

interface TrackPickerProps extends PlayerProps {
	trackRole: TrackRole;
	onDone(): void;
}

export function TrackPicker({ session, video, trackRole, onDone }: TrackPickerProps): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const selectedTrack = useSubtitleState(session, trackRole)?.track;
	const nativeTracks = useEngineState(video.engine, ({ subtitleTracks }) => subtitleTracks);
	const listedTracks = useSubtitleState(session, "tracks");
	const tracks = appendNativeTracks(listedTracks, nativeTracks, video).filter((track) =>
		canFillRole(track, trackRole),
	);
	const options = tracks.map((track) => ({
		value: track.id,
		label: formatTrackName(track),
		caption: formatTrackCaption(track),
	}));

	function selectTrack(trackId: string | null): void {
		session.subtitles.selectTrack(trackRole, tracks.find(({ id }) => id === trackId) ?? null);
		onDone();
	}

	return (
		<ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
			<OptionList
				title={t(`subtitles.picker.${trackRole}`)}
				options={[{ value: null, label: t("common.off") }, ...options]}
				value={selectedTrack?.id ?? null}
				onChange={selectTrack}
			/>
			<ListingStatus session={session} />
			<SheetSection>
				<AddFileButton session={session} trackRole={trackRole} onAdded={onDone} />
				{selectedTrack && isAddedTrack(selectedTrack) && (
					<RemoveFileButton session={session} track={selectedTrack} />
				)}
			</SheetSection>
		</ScrollView>
	);
}

function ListingStatus({ session }: { session: PlaybackSession }): ReactNode {
	const { t } = useTranslation();
	const isListing = useSubtitleState(session, "isListing");
	const listingError = useSubtitleState(session, "listingError");
	if (isListing) {
		return <ListRow title={t("subtitles.picker.listing")} trailing={<Spinner />} />;
	}
	if (!listingError) {
		return null;
	}
	return (
		<ListRow
			title={t("subtitles.picker.listingFailed")}
			titleColor="error"
			caption={getErrorText(listingError).title}
			actions={
				<Button
					size="small"
					label={t("common.retry")}
					onPress={() => session.subtitles.loadTracks()}
				/>
			}
		/>
	);
}

function RemoveFileButton({
	session,
	track,
}: {
	session: PlaybackSession;
	track: AddedTrack;
}): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const name = track.fileName;
	const confirmation = (
		<ConfirmationSheet
			title={t("subtitles.picker.removeTitle", { name })}
			message={t("subtitles.picker.removeMessage")}
			confirmLabel={t("subtitles.picker.removeConfirm")}
			onConfirm={() => session.subtitles.removeTrack(track)}
		/>
	);
	return (
		<Button
			variant="tonal"
			icon={DeleteIcon}
			label={t("subtitles.picker.remove", { name })}
			onPress={() => openSheet(confirmation)}
		/>
	);
}
