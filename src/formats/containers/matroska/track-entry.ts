import { type ContainerTrack, normalizeRotation } from "../container-info";
import { getCodecName } from "./codec-names";
import { findChild, findFloat, findString, findUint } from "./ebml";
import { ElementId } from "./element-ids";

const TrackType = { video: 1, audio: 2, subtitle: 17 } as const;

/** Returns null unless the TrackEntry `entry` describes video, audio or subtitles. */
export function parseTrackEntry(entry: Uint8Array): ContainerTrack | null {
	const commonFields = {
		id: findUint(entry, ElementId.TrackNumber) ?? 0,
		codec: getCodecName(entry),
		language: parseLanguage(entry),
		title: findString(entry, ElementId.Name),
		isDefault: findUint(entry, ElementId.FlagDefault) !== 0,
		isForced: findUint(entry, ElementId.FlagForced) === 1,
	};
	switch (findUint(entry, ElementId.TrackType)) {
		case TrackType.video:
			return { type: "video", ...commonFields, ...parseVideo(findChild(entry, ElementId.Video)) };
		case TrackType.audio: {
			const channelCount = findUint(findChild(entry, ElementId.Audio), ElementId.Channels) ?? 1;
			return { type: "audio", ...commonFields, channelCount };
		}
		case TrackType.subtitle:
			return { type: "subtitle", ...commonFields };
		default:
			return null;
	}
}

function parseVideo(
	video: Uint8Array,
): Pick<ContainerTrack, "width" | "height" | "rotationDegrees"> {
	const projection = findChild(video, ElementId.Projection);
	const counterclockwiseDegrees = findFloat(projection, ElementId.ProjectionPoseRoll) ?? 0;
	return {
		width: findUint(video, ElementId.PixelWidth) ?? undefined,
		height: findUint(video, ElementId.PixelHeight) ?? undefined,
		rotationDegrees: normalizeRotation(-counterclockwiseDegrees),
	};
}

function parseLanguage(entry: Uint8Array): string | null {
	const languageTag = findString(entry, ElementId.LanguageBCP47);
	// Only a tag such as `zh-Hant` or `pt-BR` says more than the ISO 639-2 code.
	if (languageTag?.includes("-")) {
		return languageTag;
	}
	const language = findString(entry, ElementId.Language) ?? "eng";
	return language === "und" ? null : language;
}
