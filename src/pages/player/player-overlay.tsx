import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useFrameProvider } from "~/components/playback/use-frame-provider";
import { useSheet } from "~/state/sheet";
import { ContentMap } from "./content-map/content-map";
import { ControlsScrim } from "./controls/controls-scrim";
import { PlayerControls } from "./controls/player-controls";
import { useControlsVisibility } from "./controls/use-controls-visibility";
import { GestureLayer } from "./gestures/gesture-layer";
import { TouchLock } from "./gestures/touch-lock";
import { useBrightness } from "./gestures/use-brightness";
import { PlaybackStatus } from "./playback-status";
import type { PlayerLayout } from "./player-layout";
import type { ContentFitProps, PlayerProps } from "./player-props";
import { SubtitleOverlay } from "./subtitles/overlay/subtitle-overlay";
import { SubtitlePanel } from "./subtitles/panel/subtitle-panel";
import { useOverlayMode } from "./use-overlay-mode";

interface PlayerOverlayProps extends PlayerProps, ContentFitProps {
	layout: PlayerLayout;
	onPanelOpenChange(isPanelOpen: boolean): void;
}

/** Everything above a loaded video: its subtitles and controls, or the Content Map. */
export function PlayerOverlay({
	session,
	video,
	layout: { videoArea, panelArea },
	onPanelOpenChange,
	...contentFitProps
}: PlayerOverlayProps): ReactNode {
	const visibility = useControlsVisibility(video.engine);
	const { mode, setMode, setLocked } = useOverlayMode(visibility);
	const brightness = useBrightness();
	const frameProviderQuery = useFrameProvider(video);
	const hasControls = mode === "controls" && !panelArea;
	const areControlsVisible = hasControls && visibility.isVisible;
	useSheetDismissal(video.entry.item.id);

	function closePanel(): void {
		visibility.setIsShown(true);
		onPanelOpenChange(false);
	}

	if (mode === "contentMap") {
		const closeMap = (): void => setMode("controls");
		return <ContentMap video={video} providerQuery={frameProviderQuery} onClose={closeMap} />;
	}
	return (
		<>
			<SystemBars isHidden={!visibility.isVisible && !panelArea} />
			{areControlsVisible && <ControlsScrim />}
			<SubtitleOverlay
				session={session}
				video={video}
				videoArea={videoArea}
				contentFit={contentFitProps.contentFit}
				areControlsVisible={areControlsVisible}
			/>
			<PlaybackStatus session={session} video={video} videoArea={videoArea} />
			{panelArea && (
				<SubtitlePanel session={session} video={video} area={panelArea} onClose={closePanel} />
			)}
			{mode === "locked" && <TouchLock onUnlock={() => setLocked(false)} />}
			{hasControls && (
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
						onOpenSubtitles={() => onPanelOpenChange(true)}
						onOpenContentMap={() => setMode("contentMap")}
					/>
				</>
			)}
		</>
	);
}

function SystemBars({ isHidden }: { isHidden: boolean }): ReactNode {
	return (
		<>
			<StatusBar hidden={isHidden} style="light" />
			<NavigationBar hidden={isHidden} />
		</>
	);
}

/** Closes the open sheet when `mediaId` changes or the Player closes, because it describes the earlier video. */
function useSheetDismissal(mediaId: string): void {
	const closeSheet = useEffectEvent(useSheet().closeSheet);
	useEffect(() => () => closeSheet(), [mediaId]);
}
