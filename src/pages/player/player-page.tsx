import { type ReactNode, useDeferredValue, useState } from "react";
import { View } from "react-native";
import { VideoScreen } from "~/components/playback/video-screen";
import { useDarkScreen } from "~/components/screen/use-dark-screen";
import { useFreeOrientation } from "~/components/screen/use-orientation";
import type { PlaybackSession } from "~/domain/playback/playback-session";
import type { PlaybackRequest } from "~/domain/playback/resolve-playback";
import { findPlayingFormat } from "~/domain/playback/session-state";
import type { ContentFit } from "~/services/playback-engine";
import { useTheme } from "~/theme/use-theme";
import { PlaybackFailure } from "./playback-failure";
import { PlayerLoading } from "./playback-status";
import { createRectStyle, usePlayerLayout } from "./player-layout";
import { PlayerOverlay } from "./player-overlay";
import { useIsOverlayDue } from "./use-is-overlay-due";
import { usePlaybackSession, useSessionState } from "./use-playback-session";

export function PlayerPage({ request }: { request: PlaybackRequest }): ReactNode {
	const session = usePlaybackSession(request);
	useFreeOrientation();

	return <VideoScreen>{session && <Player session={session} />}</VideoScreen>;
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
	// After a slow resolution too, the surface mounts before the controls.
	const hasSurface = useDeferredValue(video !== null);
	const hasOverlay = useIsOverlayDue(video?.engine) || error !== null;
	const { isDark } = useTheme();
	useDarkScreen({ isEnabled: hasOverlay || isDark });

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
			{hasOverlay && renderOverlay()}
		</>
	);
}
