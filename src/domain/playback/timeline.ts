import type { Settings } from "~/database/settings-repository";
import type { MediaItem } from "~/models/media-item";
import { type Chapter, EMPTY_TIMELINE, type SkipRange, type Timeline } from "~/models/timeline";
import type { AppContext } from "../app-context";
import { requestFromItem } from "../downloads/item-requests";

const SKIP_KINDS = ["intro", "outro"] as const;
/** Each matches a whole title, so that "Opening the vault" is not an intro. */
const CHAPTER_TITLE_PATTERNS: Record<SkipRange["kind"], RegExp> = {
	intro:
		/^[\d\s.:-]*(intro|op|opening( (credits|titles?|theme|song))?|main titles?|title sequence)[\d\s]*$/i,
	outro:
		/^[\d\s.:-]*(outro|ed|credits|ending( (theme|song))?|(end|ending|closing) (credits|titles))[\d\s]*$/i,
};

export async function loadTimeline(
	context: AppContext,
	item: MediaItem,
	signal?: AbortSignal,
): Promise<Timeline> {
	const timeline = await requestFromItem(context, item, async (client) =>
		client.getTimeline?.(item, signal),
	);
	return timeline ?? EMPTY_TIMELINE;
}

/** Returns the index of the chapter that contains `positionSec`, or -1. */
export function findChapterIndex(chapters: Chapter[], positionSec: number): number {
	return chapters.findLastIndex((chapter) => chapter.startSec <= positionSec);
}

interface SkipRangeInput {
	timeline: Timeline;
	item: Pick<MediaItem, "kind">;
	durationSec: number;
	settings: Pick<Settings, "introSec" | "outroSec">;
}

/** Takes each kind of range from server markers, else from chapter titles, else from the settings. */
export function getSkipRanges(input: SkipRangeInput): SkipRange[] {
	return SKIP_KINDS.flatMap((kind) => {
		const rangesByPriority = [
			input.timeline.skipRanges.filter((range) => range.kind === kind),
			getChapterRanges(input, kind),
			getSettingsRanges(input, kind),
		];
		return rangesByPriority.find((ranges) => ranges.length > 0) ?? [];
	});
}

function getChapterRanges(
	{ timeline: { chapters }, durationSec }: SkipRangeInput,
	kind: SkipRange["kind"],
): SkipRange[] {
	return chapters.flatMap(({ title, startSec }, index) =>
		CHAPTER_TITLE_PATTERNS[kind].test(title)
			? { kind, startSec, endSec: chapters[index + 1]?.startSec ?? durationSec }
			: [],
	);
}

function getSettingsRanges(
	{ item, durationSec, settings }: SkipRangeInput,
	kind: SkipRange["kind"],
): SkipRange[] {
	const lengthSec = kind === "intro" ? settings.introSec : settings.outroSec;
	if (item.kind !== "episode" || lengthSec === 0 || lengthSec >= durationSec) {
		return [];
	}
	const startSec = kind === "intro" ? 0 : durationSec - lengthSec;
	return [{ kind, startSec, endSec: startSec + lengthSec }];
}
