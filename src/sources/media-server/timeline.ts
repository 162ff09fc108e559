import { z } from "zod";
import { getErrorCode } from "~/models/app-error";
import type { MediaItem } from "~/models/media-item";
import type { SkipRange, Timeline } from "~/models/timeline";
import { convertToSeconds, createListSchema } from "./dto/values";
import type { ServerApi } from "./server-api";

const chapterSchema = z
	.object({
		StartPositionTicks: z.number().catch(0),
		Name: z.string().catch(""),
		MarkerType: z.string().catch("Chapter"),
	})
	.transform(({ StartPositionTicks, Name, MarkerType }) => ({
		startSec: convertToSeconds(StartPositionTicks),
		title: Name,
		markerType: MarkerType,
	}));

const chaptersSchema = z.object({ Chapters: createListSchema(chapterSchema).catch([]) });

const mediaSegmentsSchema = z.object({
	Items: createListSchema(
		z.object({ Type: z.enum(["Intro", "Outro"]), StartTicks: z.number(), EndTicks: z.number() }),
	),
});

type ChapterMarker = z.infer<typeof chapterSchema>;

export async function getTimeline(
	api: ServerApi,
	item: MediaItem,
	signal?: AbortSignal,
): Promise<Timeline> {
	const [{ Chapters: markers }, segmentRanges] = await Promise.all([
		api.requestJson(
			{ route: api.dialect.routes.item, itemId: item.remoteId, signal },
			chaptersSchema,
		),
		api.dialect.markerSource === "media_segments" ? requestSegmentRanges(api, item, signal) : null,
	]);
	const skipRanges = segmentRanges ?? getMarkerRanges(markers, item.durationSec);
	return {
		chapters: markers
			.filter(({ markerType }) => markerType === "Chapter")
			.map(({ startSec, title }) => ({ startSec, title })),
		skipRanges: skipRanges.filter(({ startSec, endSec }) => endSec > startSec),
	};
}

async function requestSegmentRanges(
	api: ServerApi,
	item: MediaItem,
	signal?: AbortSignal,
): Promise<SkipRange[]> {
	try {
		const request = { route: "/MediaSegments/{itemId}", itemId: item.remoteId, signal };
		const { Items } = await api.requestJson(request, mediaSegmentsSchema);
		return Items.map(({ Type, StartTicks, EndTicks }) => ({
			kind: Type === "Intro" ? "intro" : "outro",
			startSec: convertToSeconds(StartTicks),
			endSec: convertToSeconds(EndTicks),
		}));
	} catch (error) {
		// The route exists from Jellyfin 10.10.
		if (getErrorCode(error) === "not_found") {
			return [];
		}
		throw error;
	}
}

function getMarkerRanges(markers: ChapterMarker[], durationSec: number | null): SkipRange[] {
	const timeByType = new Map(markers.map(({ markerType, startSec }) => [markerType, startSec]));
	const introEndSec = timeByType.get("IntroEnd");
	const creditsStartSec = timeByType.get("CreditsStart");
	const ranges: SkipRange[] = [];
	if (introEndSec !== undefined) {
		ranges.push({
			kind: "intro",
			startSec: timeByType.get("IntroStart") ?? 0,
			endSec: introEndSec,
		});
	}
	if (creditsStartSec !== undefined && durationSec !== null) {
		ranges.push({ kind: "outro", startSec: creditsStartSec, endSec: durationSec });
	}
	return ranges;
}
