import { BlurTargetView } from "expo-blur";
import { type ReactNode, useDeferredValue, useState } from "react";
import { View } from "react-native";
import { useDarkScreen } from "~/components/screen/use-dark-screen";
import { useFreeOrientation } from "~/components/screen/use-orientation";
import { useScreenBlurTarget } from "~/components/screen/use-screen-blur-target";
import type { PlaybackSession } from "~/domain/playback/playback-session";
import type { PlaybackRequest } from "~/domain/playback/resolve-playback";
import { findPlayingFormat } from "~/domain/playback/session-state";
import { useBackgroundWorkPause } from "~/queries/background-work";
import type { ContentFit } from "~/services/playback-engine";
import { PlaybackFailure } from "./playback-failure";
import { PlayerLoading } from "./playback-status";
import { createRectStyle, usePlayerLayout } from "./player-layout";
import { PlayerOverlay } from "./player-overlay";
import { usePlaybackSession, useSessionState } from "./use-playback-session";

const BLACK_SCREEN = { flex: 1, backgroundColor: "black" };

export function PlayerPage({ request }: { request: PlaybackRequest }): ReactNode {
	const session = usePlaybackSession(request);
	const blurTarget = useScreenBlurTarget();
	useDarkScreen();
	useFreeOrientation();
	useBackgroundWorkPause();

	return (
		<BlurTargetView ref={blurTarget} style={BLACK_SCREEN}>
			{session && <Player session={session} />}
		</BlurTargetView>
	);
}

function Player({ session }: { session: PlaybackSession }): ReactNode {
	const { video, requestedEntry, error } = useSessionState(session);
	const [contentFit, setContentFit] = useState<ContentFit>("contain");
	const [isPanelOpen, setIsPanelOpen] = useState(false);
	const layout = usePlayerLayout({
		isPanelOpen: isPanelOpen && !error,
		contentFit,
		format: video ? findPlayingFormat(video) : undefined,
	});
	// The surface mounts first, so that rendering the controls does not delay the video.
	const hasSurface = useDeferredValue(video !== null);

	function renderOverlay(): ReactNode {
		if (error) {
			return <PlaybackFailure session={session} />;
		}
		if (!video || !hasSurface) {
			return (
				<PlayerLoading title={requestedEntry?.item.title ?? ""} videoArea={layout.videoArea} />
			);
		}
		return (
			<PlayerOverlay
				session={session}
				video={video}
				contentFit={contentFit}
				onContentFitChange={setContentFit}
				layout={layout}
				onPanelOpenChange={setIsPanelOpen}
			/>
		);
	}

	return (
		<>
			<View style={createRectStyle(layout.videoArea)}>
				{video && <video.engine.VideoSurface contentFit={contentFit} />}
			</View>
			{renderOverlay()}
		</>
	);
}
