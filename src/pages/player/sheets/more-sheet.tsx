import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "~/components/list-row";
import { OptionRow } from "~/components/option-row";
import { SheetBody } from "~/components/sheet/sheet-body";
import type { PlaybackSession } from "~/domain/playback/playback-session";
import type { SleepDuration } from "~/domain/playback/sleep-timer";
import { playFrom } from "~/domain/playback/transport";
import { useSheet } from "~/state/sheet";
import { formatResolution } from "~/translations/format-media";
import { joinCaptionParts } from "~/translations/format-text";
import type { PlayerProps } from "../player-props";
import { formatClockTime } from "../player-text";
import { useSessionState } from "../use-playback-session";

const SLEEP_MINUTES = [15, 30, 45, 60, 90];

export function MoreSheet({ session, video }: PlayerProps): ReactNode {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	return (
		<SheetBody title={t("player.more")}>
			<SleepTimerRow session={session} />
			<VersionRow session={session} video={video} />
			<ListRow
				title={t("media.playFromStart")}
				onPress={() => {
					closeSheet();
					playFrom(video.engine, 0);
				}}
			/>
		</SheetBody>
	);
}

function SleepTimerRow({ session }: { session: PlaybackSession }): ReactNode {
	const { t } = useTranslation();
	const { sleepTimer } = useSessionState(session);
	const minuteOptions = SLEEP_MINUTES.map((minutes) => ({
		value: minutes,
		label: t("common.units.minutes", { minutes }),
		caption:
			sleepTimer?.duration === minutes && sleepTimer.deadlineMs !== null
				? t("player.sleepTimer.stopsAt", { time: formatClockTime(sleepTimer.deadlineMs) })
				: undefined,
	}));
	return (
		<OptionRow<SleepDuration | null>
			title={t("player.sleepTimer.title")}
			options={[
				{ value: null, label: t("common.off") },
				...minuteOptions,
				{ value: "endOfVideo", label: t("player.sleepTimer.endOfVideo") },
			]}
			value={sleepTimer?.duration ?? null}
			onChange={(duration) => session.setSleepTimer(duration)}
		/>
	);
}

/** Renders nothing unless a server holds several versions of the video. */
function VersionRow({ session, video: { entry, stream } }: PlayerProps): ReactNode {
	const { t } = useTranslation();
	const options = entry.item.formats.flatMap((format) => {
		const summary = joinCaptionParts(formatResolution(format), format.container.toUpperCase());
		return format.versionId
			? {
					value: format.versionId,
					label: format.versionName ?? summary,
					caption: format.versionName && summary,
				}
			: [];
	});
	if (!stream.session || options.length < 2) {
		return null;
	}
	return (
		<OptionRow
			title={t("player.version")}
			options={options}
			value={stream.session.versionId}
			onChange={(versionId) => session.selectVersion(versionId)}
		/>
	);
}
