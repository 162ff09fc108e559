import type { PlaybackSession } from "~/domain/playback/playback-session";
import type { LoadedVideo } from "~/domain/playback/session-state";
import type { ContentFit } from "~/services/playback-engine";

/** Passed as props because sheets render outside the Player's tree, where a context would not reach. */
export interface PlayerProps {
	session: PlaybackSession;
	video: LoadedVideo;
}

export interface ContentFitProps {
	contentFit: ContentFit;
	onContentFitChange(contentFit: ContentFit): void;
}
