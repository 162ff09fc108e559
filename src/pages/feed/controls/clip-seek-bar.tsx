import { type ReactNode, useEffect } from "react";
import { SeekBar } from "~/components/playback/seek-bar";
import { useFrameProvider } from "~/components/playback/use-frame-provider";
import type { ClipPlayer } from "~/domain/feed/clip-player";
import type { LoadedVideo } from "~/domain/playback/session-state";

interface ClipSeekBarProps {
	player: ClipPlayer;
	video: LoadedVideo;
	isScrubbing: boolean;
	onScrubbingChange(isScrubbing: boolean): void;
}

/** Pauses during a drag, or the feed would advance and the seek would apply to the next clip. */
export function ClipSeekBar({
	player,
	video,
	isScrubbing,
	onScrubbingChange,
}: ClipSeekBarProps): ReactNode {
	const { engine } = video;
	const { data: frameProvider } = useFrameProvider(video);

	useEffect(() => {
		if (isScrubbing) {
			return player.suspendPlayback();
		}
	}, [player, isScrubbing]);

	return (
		<SeekBar
			engine={engine}
			chapters={[]}
			frameProvider={frameProvider}
			onScrubbingChange={onScrubbingChange}
		/>
	);
}
