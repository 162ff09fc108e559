import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { PlaybackSession } from "~/domain/playback/playback-session";
import type { SelectedTrack } from "~/domain/subtitles/subtitle-state";
import { Button } from "~/primitives/button";
import { RestartIcon } from "~/primitives/icons";
import { Spinner } from "~/primitives/spinner";
import { Text } from "~/primitives/text";
import { getErrorText } from "~/translations/error-text";
import { AddFileButton } from "../panel/add-file-button";
import { formatTrackFailure } from "../subtitle-text";
import { useSubtitleState } from "../use-subtitle-state";

interface TranscriptPlaceholderProps {
	session: PlaybackSession;
	selection: SelectedTrack | null;
}

/** Says why there are no lines to show, and what leads to some. */
export function TranscriptPlaceholder({
	session,
	selection,
}: TranscriptPlaceholderProps): ReactNode {
	const { t } = useTranslation();
	const isListing = useSubtitleState(session, "isListing");
	const listingError = useSubtitleState(session, "listingError");
	const hasTracks = useSubtitleState(session, "tracks").length > 0;
	const error = selection ? selection.error : listingError;

	if (error) {
		return (
			<TranscriptMessage
				title={
					selection ? formatTrackFailure(selection.track) : t("subtitles.picker.listingFailed")
				}
				text={getErrorText(error).title}
			>
				<Button
					icon={RestartIcon}
					label={t("common.retry")}
					onPress={() => session.subtitles.loadTracks()}
				/>
			</TranscriptMessage>
		);
	}
	if (isListing || (selection?.track.renderer === "app" && !selection.content)) {
		return (
			<TranscriptMessage text={t("common.loading")}>
				<Spinner />
			</TranscriptMessage>
		);
	}
	if (selection || hasTracks) {
		return (
			<TranscriptMessage text={t(`subtitles.transcript.${selection ? "noText" : "noTrack"}`)} />
		);
	}
	return (
		<TranscriptMessage text={t("subtitles.transcript.noTracks")}>
			<AddFileButton session={session} trackRole="primary" />
		</TranscriptMessage>
	);
}

interface TranscriptMessageProps {
	title?: string;
	text: string;
	children?: ReactNode;
}

/** `EmptyState` without its icon, for the small area below the panel's controls. */
export function TranscriptMessage({ title, text, children }: TranscriptMessageProps): ReactNode {
	return (
		<ScrollView keyboardShouldPersistTaps="handled">
			<View style={styles.message}>
				{title !== undefined && (
					<Text variant="item" align="center">
						{title}
					</Text>
				)}
				<Text color="secondaryText" align="center">
					{text}
				</Text>
				{children}
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create((theme) => ({
	message: { alignItems: "center", gap: theme.space(1.5), padding: theme.space(4) },
}));
