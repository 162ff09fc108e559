import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "~/components/list-row";
import { useMediaNavigation } from "~/components/media/use-media-navigation";
import { Section } from "~/components/section";
import { isAvailable, isOnDevice } from "~/domain/library/availability";
import type { AudioFormat, MediaEntry, MediaFormat } from "~/models/media-item";
import { PlayIcon } from "~/primitives/custom-icons";
import { Icon } from "~/primitives/icon";
import {
	formatChannelLayout,
	formatCodecName,
	formatFileSize,
	formatLanguageName,
	formatResolution,
} from "~/translations/format-media";
import { joinCaptionParts } from "~/translations/format-text";

export function FormatSection({ entry }: { entry: MediaEntry }): ReactNode {
	const { t } = useTranslation();
	const { openPlayer } = useMediaNavigation();
	const { id: mediaId, formats } = entry.item;
	// A finished download plays whichever version is requested.
	const canChooseVersion = formats.length > 1 && isAvailable(entry) && !isOnDevice(entry);
	if (formats.length === 0) {
		return null;
	}
	return (
		<Section title={t("media.formats")}>
			{formats.map((format) => (
				<FormatRow
					key={format.versionId ?? format.container}
					format={format}
					onPlay={
						canChooseVersion
							? () => openPlayer({ mediaId, versionId: format.versionId })
							: undefined
					}
				/>
			))}
		</Section>
	);
}

function FormatRow({ format, onPlay }: { format: MediaFormat; onPlay?(): void }): ReactNode {
	const { t } = useTranslation();
	const { videoCodec, versionName, container, sizeBytes, audioTracks } = format;
	const title = joinCaptionParts(
		formatResolution(format),
		videoCodec && formatCodecName(videoCodec),
	);
	return (
		<ListRow
			title={title || t("media.unknownFormat")}
			caption={joinCaptionParts(
				container.toUpperCase(),
				sizeBytes && formatFileSize(sizeBytes),
				[...new Set(audioTracks.map(formatAudioTrack))].join(", "),
				onPlay && versionName,
			)}
			trailing={onPlay && <Icon icon={PlayIcon} size={20} />}
			onPress={onPlay}
		/>
	);
}

/** Formats a track as `English 5.1`, or as `AAC stereo` if its language is unknown. */
function formatAudioTrack({ language, codec, channelCount }: AudioFormat): string {
	const name = formatLanguageName(language) ?? formatCodecName(codec);
	return channelCount ? `${name} ${formatChannelLayout(channelCount)}` : name;
}
