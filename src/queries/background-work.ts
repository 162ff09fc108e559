import { useEffect } from "react";
import { useAppContext } from "~/state/app-context";

/** Pauses probing and slows artwork down while the calling page, which plays video, is mounted. */
export function useBackgroundWorkPause(): void {
	const { workQueues } = useAppContext();
	useEffect(() => workQueues.yieldToPlayback(), [workQueues]);
}
