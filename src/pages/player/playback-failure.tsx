import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { EmptyState } from "~/components/empty-state";
import { RetryButton } from "~/components/playback/retry-button";
import { Screen } from "~/components/screen/screen";
import { ScreenScrollView } from "~/components/screen/screen-scroll";
import { isOnDevice } from "~/domain/library/availability";
import type { PlaybackSession } from "~/domain/playback/playback-session";
import { findPlayingFormat, type LoadedVideo } from "~/domain/playback/session-state";
import { getErrorCode } from "~/models/app-error";
import { Button } from "~/primitives/button";
import { ErrorIcon, UnplayableIcon } from "~/primitives/icons";
import { getErrorText } from "~/translations/error-text";
import { formatCodecName } from "~/translations/format-media";
import { DownloadToPlay } from "./download-to-play";
import type { PlayerProps } from "./player-props";
import { useSessionState } from "./use-playback-session";

export function PlaybackFailure({ session }: { session: PlaybackSession }): ReactNode {
	const { error, video, requestedEntry, nextEntry } = useSessionState(session);
	const unsupportedVideo =
		getErrorCode(error) === "unsupported_format" && video?.entry === requestedEntry ? video : null;
	const { title, hint } = getErrorText(error);

	return (
		<View style={StyleSheet.absoluteFillObject}>
			<Screen title={requestedEntry?.item.title ?? ""} backdropItem={requestedEntry?.item}>
				<ScreenScrollView>
					<EmptyState
						icon={unsupportedVideo ? UnplayableIcon : ErrorIcon}
						title={title}
						message={(unsupportedVideo && getFormatHint(unsupportedVideo)) ?? hint}
					>
						<RecoveryAction session={session} unsupportedVideo={unsupportedVideo} />
						{nextEntry && (
							<Button
								variant="tonal"
								label={t("player.next")}
								onPress={() => session.playEntry(nextEntry)}
							/>
						)}
					</EmptyState>
				</ScreenScrollView>
			</Screen>
		</View>
	);
}

interface RecoveryActionProps {
	session: PlaybackSession;
	unsupportedVideo: LoadedVideo | null;
}

function RecoveryAction({ session, unsupportedVideo: video }: RecoveryActionProps): ReactNode {
	const { error, requestedEntry } = useSessionState(session);
	if (video && isOnDevice(video.entry)) {
		return <OtherEngineButton session={session} video={video} />;
	}
	// A server that has no compatible stream fails before any `video` is loaded.
	const isHlsLink = video?.stream.contentType === "hls" && !video.stream.session;
	if (requestedEntry && getErrorCode(error) === "unsupported_format" && !isHlsLink) {
		const versionId = video?.stream.session?.versionId ?? null;
		return <DownloadToPlay session={session} entry={requestedEntry} versionId={versionId} />;
	}
	return <RetryButton sourceId={requestedEntry?.item.sourceId} onRetry={() => session.retry()} />;
}

function OtherEngineButton({ session, video }: PlayerProps): ReactNode {
	return video.engineKind === "system" ? (
		<Button label={t("player.failure.tryCompat")} onPress={() => session.switchEngine("compat")} />
	) : (
		<Button label={t("player.failure.trySystem")} onPress={() => session.switchEngine("system")} />
	);
}

/** Returns null if the video's format is unknown. */
function getFormatHint(video: LoadedVideo): string | null {
	if (video.engineKind === "compat") {
		return t("player.failure.compatHint");
	}
	const format = findPlayingFormat(video);
	if (!format?.videoCodec) {
		return null;
	}
	const codecs = new Set([format.videoCodec, ...format.audioTracks.map((track) => track.codec)]);
	return t("player.failure.systemHint", {
		container: format.container.toUpperCase(),
		codecs: [...codecs].map(formatCodecName).join(", "),
	});
}
