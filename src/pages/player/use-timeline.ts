import { useQuery } from "@tanstack/react-query";
import { useEngineState } from "~/components/playback/use-engine-state";
import type { LoadedVideo } from "~/domain/playback/session-state";
import { findChapterIndex, loadTimeline } from "~/domain/playback/timeline";
import { EMPTY_TIMELINE, type Timeline } from "~/models/timeline";
import { useAppContext } from "~/state/app-context";

/** Reads chapters and markers once the video has loaded, so that the read does not delay its start. */
export function useTimeline({ entry: { item }, engine }: LoadedVideo): Timeline {
	const context = useAppContext();
	const hasLoaded = useEngineState(engine, ({ durationSec }) => durationSec !== null);
	const { data } = useQuery({
		queryKey: ["timeline", item.id],
		queryFn: ({ signal }) => loadTimeline(context, item, signal),
		enabled: hasLoaded,
	});
	return data ?? EMPTY_TIMELINE;
}

/** Returns the index of the chapter that is playing, or -1. */
export function useChapterIndex(video: LoadedVideo): number {
	const { chapters } = useTimeline(video);
	return useEngineState(video.engine, ({ positionSec }) => findChapterIndex(chapters, positionSec));
}
