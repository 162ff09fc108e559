import { type VideoPlayer, VideoView } from "expo-video";
import { type ReactNode, type Ref, useSyncExternalStore } from "react";
import type { EngineStore } from "~/services/engine-store";
import type { EngineOptions, VideoSurfaceProps } from "~/services/playback-engine";

const FILL_PARENT = { width: "100%", height: "100%" } as const;

interface ExpoVideoSurfaceProps extends VideoSurfaceProps {
	ref: Ref<VideoView>;
	player: VideoPlayer;
	store: EngineStore;
	options: EngineOptions;
}

export function ExpoVideoSurface({
	ref,
	player,
	store,
	options,
	contentFit,
}: ExpoVideoSurfaceProps): ReactNode {
	const { allowsPictureInPicture = false, isSurfaceTransformed } = options;
	const isActive = useSyncExternalStore(store.subscribe, () => {
		const { status, isPaused } = store.getSnapshot();
		return !isPaused && status !== "failed";
	});

	return (
		<VideoView
			ref={ref}
			player={player}
			contentFit={contentFit}
			nativeControls={false}
			// Live Text on iOS would take the long press from the Player.
			allowsVideoFrameAnalysis={false}
			surfaceType={isSurfaceTransformed ? "textureView" : "surfaceView"}
			allowsPictureInPicture={allowsPictureInPicture}
			startsPictureInPictureAutomatically={allowsPictureInPicture && isActive}
			onFirstFrameRender={() => store.update({ hasFirstFrame: true })}
			onPictureInPictureStart={() => store.update({ isInPictureInPicture: true })}
			onPictureInPictureStop={() => store.update({ isInPictureInPicture: false })}
			style={FILL_PARENT}
		/>
	);
}
