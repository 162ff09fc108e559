import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";

/** A number of minutes, or the rest of the current video. */
export type SleepDuration = number | "endOfVideo";

export interface SleepTimer {
	duration: SleepDuration;
	/** Null if `duration` is `endOfVideo`. */
	deadlineMs: number | null;
}

export function createSleepTimer(duration: SleepDuration): SleepTimer {
	return {
		duration,
		deadlineMs: duration === "endOfVideo" ? null : Date.now() + minutesToMilliseconds(duration),
	};
}

export function isPastDeadline({ deadlineMs }: SleepTimer): boolean {
	return deadlineMs !== null && Date.now() >= deadlineMs;
}
