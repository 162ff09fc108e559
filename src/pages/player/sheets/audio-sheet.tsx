import { t } from "i18next";
import type { ReactNode } from "react";
import { useEngineState } from "~/components/playback/use-engine-state";
import { OptionSheet } from "~/components/sheet/option-sheet";
import type { ServerAudioTrack } from "~/services/media-stream";
import type { MediaTrack } from "~/services/playback-engine";
import {
	formatChannelLayout,
	formatCodecName,
	formatLanguageName,
} from "~/translations/format-media";
import { joinCaptionParts } from "~/translations/format-text";
import type { PlayerProps } from "../player-props";
import { MessageSheet } from "./message-sheet";

type AudioTrack = MediaTrack & Partial<ServerAudioTrack>;

/** libVLC states a language's name, which is longer than any ISO 639 code. */
const MAX_LANGUAGE_CODE_LENGTH = 3;

function describeTrack(
	{ language, title, codec, channelCount }: AudioTrack,
	index: number,
): { label: string; caption: string } {
	const statedName = language && language.length > MAX_LANGUAGE_CODE_LENGTH ? language : null;
	const label =
		formatLanguageName(language) ??
		statedName ??
		title ??
		t("player.audio.numbered", { number: index + 1 });
	const caption = joinCaptionParts(
		title !== label && title,
		codec && formatCodecName(codec),
		channelCount && formatChannelLayout(channelCount),
	);
	return { label, caption };
}

export function AudioSheet({ session, video: { engine, stream } }: PlayerProps): ReactNode {
	const engineTracks = useEngineState(engine, (snapshot) => snapshot.audioTracks);
	const engineTrackId = useEngineState(engine, (snapshot) => snapshot.audioTrackId);
	const tracks: AudioTrack[] = stream.session?.audioTracks ?? engineTracks;
	// An engine that reports no selection plays the file's first track.
	const selectedId =
		(stream.session ? stream.session.audioTrackId : engineTrackId) ?? tracks[0]?.id;

	function selectTrack(trackId: string | undefined): void {
		const track = tracks.find(({ id }) => id === trackId);
		if (track && trackId !== stream.session?.audioTrackId) {
			void session.selectAudioTrack(track);
		}
	}

	if (tracks.length === 0) {
		return <MessageSheet title={t("player.audio.title")} message={t("player.audio.none")} />;
	}
	return (
		<OptionSheet
			title={t("player.audio.title")}
			options={tracks.map((track, index) => ({ value: track.id, ...describeTrack(track, index) }))}
			value={selectedId}
			onChange={selectTrack}
		/>
	);
}
