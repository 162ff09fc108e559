import { skipToken, type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { FrameProvider } from "~/domain/frames/frame-provider";
import { openFrameProvider } from "~/domain/frames/open-frame-provider";
import type { LoadedVideo } from "~/domain/playback/session-state";
import { useAppContext } from "~/state/app-context";
import { useEngineState } from "./use-engine-state";

/** Opens the video's frames once its duration is known. Mounted callers share one provider. */
export function useFrameProvider({
	entry,
	stream,
	engine,
}: Omit<LoadedVideo, "engineKind">): UseQueryResult<FrameProvider | null> {
	const context = useAppContext();
	const durationSec = useEngineState(engine, (snapshot) => snapshot.durationSec);
	return useQuery({
		queryKey: ["frameProvider", entry.item.id],
		queryFn:
			durationSec === null
				? skipToken
				: () => openFrameProvider(context, { entry, stream, engine, durationSec }),
		// The provider's index of the cache is wrong after the user clears the cache.
		gcTime: 0,
	});
}
