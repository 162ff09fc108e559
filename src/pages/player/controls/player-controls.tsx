import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FadingView, OverlayLayer } from "~/components/playback/overlay-layer";
import { SeekBar } from "~/components/playback/seek-bar";
import type { FrameProvider } from "~/domain/frames/frame-provider";
import type { ContentFitProps } from "../player-props";
import { SkipButton } from "../prompts/skip-button";
import { UpNextCard } from "../prompts/up-next-card";
import { LoopChip } from "../subtitles/loop-chip";
import { useIsLandscape } from "../use-is-landscape";
import { useTimeline } from "../use-timeline";
import { TimeLabels } from "./time-labels";
import { Toolbar, type ToolbarProps } from "./toolbar";
import { TopBar } from "./top-bar";
import { TransportButtons } from "./transport-buttons";
import type { ControlsVisibility } from "./use-controls-visibility";

const CENTERED_LAYER = { position: "absolute", inset: 0, justifyContent: "center" } as const;

interface PlayerControlsProps extends ToolbarProps, ContentFitProps {
	visibility: ControlsVisibility;
	frameProvider: FrameProvider | null | undefined;
}

export function PlayerControls({
	visibility,
	frameProvider,
	contentFit,
	onContentFitChange,
	...toolbarProps
}: PlayerControlsProps): ReactNode {
	const { session, video } = toolbarProps;
	const { isVisible, isScrubbing } = visibility;
	const isLandscape = useIsLandscape();
	const { chapters } = useTimeline(video);
	const keepVisible = (): void => visibility.setIsShown(true);
	const transportButtons = (
		<TransportButtons session={session} video={video} isHidden={isScrubbing} />
	);

	return (
		<>
			{isVisible && isLandscape && (
				<FadingView style={CENTERED_LAYER} onTouchStart={keepVisible}>
					{transportButtons}
				</FadingView>
			)}
			<OverlayLayer>
				{isVisible && (
					<FadingView onTouchStart={keepVisible}>
						<TopBar video={video} contentFit={contentFit} onContentFitChange={onContentFitChange} />
					</FadingView>
				)}
				<LoopChip session={session} />
				<View pointerEvents="box-none" style={styles.prompts}>
					{!isScrubbing && (
						<UpNextCard session={session} video={video} fallback={<SkipButton video={video} />} />
					)}
				</View>
				{isVisible && (
					<FadingView onTouchStart={keepVisible}>
						{!isLandscape && transportButtons}
						<View style={styles.progress}>
							<SeekBar
								engine={video.engine}
								chapters={chapters}
								frameProvider={frameProvider}
								onScrubbingChange={visibility.setIsScrubbing}
							/>
							<TimeLabels engine={video.engine} hasEndTime={isLandscape} />
						</View>
						<Toolbar {...toolbarProps} />
					</FadingView>
				)}
			</OverlayLayer>
		</>
	);
}

const styles = StyleSheet.create((theme) => ({
	prompts: {
		flex: 1,
		alignItems: "flex-end",
		justifyContent: "flex-end",
		paddingHorizontal: theme.screenMargin,
		paddingBottom: theme.space(1),
	},
	progress: { marginHorizontal: theme.screenMargin },
}));
