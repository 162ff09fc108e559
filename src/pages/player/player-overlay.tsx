import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useFrameProvider } from "~/components/playback/use-frame-provider";
import { useAppContext } from "~/state/app-context";
import { useSheet } from "~/state/sheet";
import { ContentMap } from "./content-map/content-map";
import { PlayerControls } from "./controls/player-controls";
import { useControlsVisibility } from "./controls/use-controls-visibility";
import { GestureLayer } from "./gestures/gesture-layer";
import { TouchLock } from "./gestures/touch-lock";
import { useBrightness } from "./gestures/use-brightness";
import { PlaybackStatus } from "./playback-status";
import type { ContentFitProps, PlayerProps } from "./player-props";

/** Everything above a loaded video: its controls and gestures, the touch lock or the Content Map. */
export function PlayerOverlay({
	session,
	video,
	...contentFitProps
}: PlayerProps & ContentFitProps): ReactNode {
	const { haptics } = useAppContext();
	const [mode, setMode] = useState<"controls" | "locked" | "contentMap">("controls");
	const visibility = useControlsVisibility(video.engine);
	const brightness = useBrightness();
	const frameProviderQuery = useFrameProvider(video);
	useSheetDismissal(video.entry.item.id);

	function setLocked(isLocked: boolean): void {
		void haptics.playImpact();
		visibility.setIsShown(!isLocked);
		setMode(isLocked ? "locked" : "controls");
	}

	if (mode === "contentMap") {
		return (
			<ContentMap
				video={video}
				providerQuery={frameProviderQuery}
				onClose={() => setMode("controls")}
			/>
		);
	}
	return (
		<>
			<StatusBar hidden={!visibility.isVisible} style="light" />
			<PlaybackStatus session={session} video={video} />
			{mode === "locked" ? (
				<TouchLock onUnlock={() => setLocked(false)} />
			) : (
				<>
					<GestureLayer
						engine={video.engine}
						visibility={visibility}
						brightness={brightness}
						onContentFitChange={contentFitProps.onContentFitChange}
					/>
					<PlayerControls
						{...contentFitProps}
						session={session}
						video={video}
						visibility={visibility}
						frameProvider={frameProviderQuery.data}
						onLock={() => setLocked(true)}
						onOpenContentMap={() => setMode("contentMap")}
					/>
				</>
			)}
		</>
	);
}

/** Closes the open sheet when `mediaId` changes or the Player closes, because it describes the earlier video. */
function useSheetDismissal(mediaId: string): void {
	const closeSheet = useEffectEvent(useSheet().closeSheet);
	useEffect(() => () => closeSheet(), [mediaId]);
}
