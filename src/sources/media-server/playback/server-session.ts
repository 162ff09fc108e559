import type { Delivery, PlaybackReport, ServerSession } from "~/services/media-stream";
import { listStreams, mapAudioFormat } from "../dto/media-source-dto";
import { convertToTicks } from "../dto/values";
import type { ServerApi } from "../server-api";
import type { PlaybackInfo } from "./playback-info";

const REPORT_ROUTES: Record<PlaybackReport["event"], string> = {
	start: "/Sessions/Playing",
	progress: "/Sessions/Playing/Progress",
	stop: "/Sessions/Playing/Stopped",
};

export function createServerSession(
	api: ServerApi,
	{ itemId, mediaSource, playSessionId }: PlaybackInfo,
	delivery: Delivery,
): ServerSession {
	const audioStreams = listStreams(mediaSource, "Audio");
	const audioStreamIndex = mediaSource.DefaultAudioStreamIndex ?? audioStreams[0]?.Index;
	let wasPaused = false;

	function createReportBody({ event, positionSec, isPaused }: PlaybackReport): object {
		const hasEventName = event === "progress" && api.dialect.hasProgressEventName;
		return {
			ItemId: itemId,
			MediaSourceId: mediaSource.Id,
			PlaySessionId: playSessionId,
			PositionTicks: convertToTicks(positionSec),
			...(event !== "stop" && {
				IsPaused: isPaused,
				CanSeek: true,
				PlayMethod: api.dialect.playMethods[delivery],
				AudioStreamIndex: audioStreamIndex,
			}),
			...(hasEventName && { EventName: getEventName(wasPaused, isPaused) }),
		};
	}

	return {
		delivery,
		versionId: mediaSource.Id,
		audioTracks: audioStreams.map((stream) => ({
			...mapAudioFormat(stream),
			id: String(stream.Index),
			title: stream.Title ?? null,
		})),
		audioTrackId: audioStreamIndex?.toString() ?? null,
		async sendReport(report) {
			const body = createReportBody(report);
			wasPaused = report.isPaused;
			await api.sendRequest({ method: "POST", route: REPORT_ROUTES[report.event], body });
			if (report.event === "stop" && delivery !== "original") {
				const query = { DeviceId: api.connection.deviceId, PlaySessionId: playSessionId };
				await api.sendRequest({ method: "DELETE", route: "/Videos/ActiveEncodings", query });
			}
		},
	};
}

function getEventName(wasPaused: boolean, isPaused: boolean): string {
	if (wasPaused === isPaused) {
		return "TimeUpdate";
	}
	return isPaused ? "Pause" : "Unpause";
}
