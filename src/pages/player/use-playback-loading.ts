import { useEffect } from "react";
import { useEngineState } from "~/components/playback/use-engine-state";
import {
	type PlaybackRequest,
	type ResolvedPlayback,
	resolvePlayback,
} from "~/domain/playback/resolve-playback";
import { AppError } from "~/models/app-error";
import { useWorkflow } from "~/queries/use-workflow";
import type { PlaybackEngine } from "~/services/playback-engine";

const ENGINE_ERROR = new AppError("unsupported_format", "The engine reported status=failed");

interface PlaybackLoading {
	playback: ResolvedPlayback | undefined;
	error: Error | null;
	retry(): void;
}

/** Resolves `request` and loads the result into `engine`. */
export function usePlaybackLoading(
	engine: PlaybackEngine,
	{ mediaId, startPositionSec }: PlaybackRequest,
): PlaybackLoading {
	const {
		mutate,
		data: playback,
		error,
	} = useWorkflow(resolvePlayback, { meta: { hasInlineError: true } });
	const hasEngineFailed = useEngineState(engine, ({ status }) => status === "failed");

	useEffect(() => mutate({ mediaId, startPositionSec }), [mutate, mediaId, startPositionSec]);

	useEffect(() => {
		if (playback) {
			engine.load({
				stream: playback.stream,
				startPositionSec: playback.startPositionSec,
				isPaused: false,
			});
		}
	}, [engine, playback]);

	return {
		playback,
		error: error ?? (hasEngineFailed ? ENGINE_ERROR : null),
		retry: () =>
			mutate({
				mediaId,
				startPositionSec: playback ? engine.getSnapshot().positionSec : startPositionSec,
			}),
	};
}
