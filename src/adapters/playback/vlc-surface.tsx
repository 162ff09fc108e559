import { useKeepAwake } from "expo-keep-awake";
import { type ReactNode, useState, useSyncExternalStore } from "react";
import { Platform, View } from "react-native";
import type { VLCPlayerCallbackProps, VLCPlayerProps } from "react-native-vlc-media-player";
import VLCPlayer from "react-native-vlc-media-player/VLCPlayer";
import type { Size } from "~/formats/geometry";
import { isPlaying } from "~/services/engine-store";
import type { ObservableStore } from "~/services/observable-store";
import type { PlaybackSnapshot, VideoSurfaceProps } from "~/services/playback-engine";
import { DISABLED_TRACK_ID } from "./vlc-video-info";

const MAX_VOLUME = 100;
const CLIPPED_FILL = { flex: 1, overflow: "hidden" } as const;

export interface VlcViewState {
	/** Null while no video is open. */
	uri: string | null;
	/** libVLC cannot restart after the end of a video, so each opening mounts a new view. */
	viewKey: number;
	/** True once libVLC has reported a position, which proves that its player exists. */
	isStarted: boolean;
	/** The target of the last seek, from 0 to 1. */
	seekFraction: number | undefined;
}

interface VlcSurfaceProps extends VideoSurfaceProps {
	playbackStore: ObservableStore<PlaybackSnapshot>;
	viewStore: ObservableStore<VlcViewState>;
	callbacks: VLCPlayerCallbackProps;
}

/** Returns the props that the native view drops if it receives them before its player exists. */
function getPlayerProps(snapshot: PlaybackSnapshot): Partial<VLCPlayerProps> {
	const isSilent = snapshot.status === "loading";
	return {
		rate: snapshot.rate,
		volume: isSilent ? 0 : Math.round(snapshot.volume * MAX_VOLUME),
		// On Android `volume` overrides `muted`, and unmuting restores a level read before playback.
		muted: isSilent || Platform.OS === "android",
		audioTrack: snapshot.audioTrackId === null ? undefined : Number(snapshot.audioTrackId),
		textTrack: Number(snapshot.subtitleTrackId ?? DISABLED_TRACK_ID),
	};
}

/** Returns the factor that enlarges a letterboxed video until it covers `viewSize`. */
function getCoverScale(videoSize: Size | null, viewSize: Size | null): number {
	if (!videoSize || !viewSize) {
		return 1;
	}
	const ratio = videoSize.width / videoSize.height / (viewSize.width / viewSize.height);
	return Math.max(ratio, 1 / ratio);
}

function KeepAwake(): ReactNode {
	useKeepAwake();
	return null;
}

export function VlcSurface({
	playbackStore,
	viewStore,
	callbacks,
	contentFit,
}: VlcSurfaceProps): ReactNode {
	// VLCPlayer mutates `source`, which development builds freeze, so each render needs a new object.
	"use no memo";
	const snapshot = useSyncExternalStore(playbackStore.subscribe, playbackStore.getSnapshot);
	const view = useSyncExternalStore(viewStore.subscribe, viewStore.getSnapshot);
	const [viewSize, setViewSize] = useState<Size | null>(null);
	// The library declares `resizeMode`, but neither platform implements it.
	const scale = contentFit === "cover" ? getCoverScale(snapshot.videoSize, viewSize) : 1;

	return (
		<View style={CLIPPED_FILL} onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}>
			{view.uri !== null && (
				<VLCPlayer
					key={view.viewKey}
					source={{ uri: view.uri }}
					// A paused player reports nothing and draws no frame, so loading always plays.
					paused={snapshot.isPaused && snapshot.status !== "loading"}
					// The `seek` method uses setNativeProps, whose values Fabric sends again with each update.
					seek={view.seekFraction}
					muted
					{...(view.isStarted && getPlayerProps(snapshot))}
					{...callbacks}
					style={{ flex: 1, transform: [{ scale }] }}
				/>
			)}
			{isPlaying(snapshot) && <KeepAwake />}
		</View>
	);
}
