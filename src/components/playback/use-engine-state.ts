import { useSyncExternalStore } from "react";
import type { PlaybackEngine, PlaybackSnapshot } from "~/services/playback-engine";

/**
 * Reads one value of the engine's state. The component renders again only when that value changes,
 * so `select` must return a primitive or an existing object.
 */
export function useEngineState<Value>(
	engine: PlaybackEngine,
	select: (snapshot: PlaybackSnapshot) => Value,
): Value {
	return useSyncExternalStore(engine.subscribe, () => select(engine.getSnapshot()));
}
