import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OptionRow } from "~/components/option-row";
import { ActionRow } from "~/components/sheet/action-row";
import { SheetBody } from "~/components/sheet/sheet-body";
import type { PlaybackSession } from "~/domain/playback/playback-session";
import type { SleepDuration } from "~/domain/playback/sleep-timer";
import { playFrom } from "~/domain/playback/transport";
import { Icon } from "~/primitives/icon";
import { RestartIcon, TimerIcon, VideoIcon } from "~/primitives/icons";
import { formatResolution } from "~/translations/format-media";
import { joinCaptionParts } from "~/translations/format-text";
import type { PlayerProps } from "../player-props";
import { formatClockTime } from "../player-text";
import { useSessionState } from "../use-playback-session";
import { useVersions } from "../use-versions";

const SLEEP_MINUTES = [15, 30, 45, 60, 90];

export function MoreSheet({ session, video }: PlayerProps): ReactNode {
	const { t } = useTranslation();

	return (
		<SheetBody title={t("player.more")}>
			{/* First, so that no other row moves when it has loaded. */}
			<VersionRow session={session} video={video} />
			<SleepTimerRow session={session} />
			<ActionRow
				icon={RestartIcon}
				label={t("media.playFromStart")}
				onPress={() => playFrom(video.engine, 0)}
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
			leading={<Icon icon={TimerIcon} />}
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
function VersionRow({ session, video }: PlayerProps): ReactNode {
	const { t } = useTranslation();
	const { stream } = video;
	const options = useVersions(video).flatMap((format) => {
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
			leading={<Icon icon={VideoIcon} />}
			options={options}
			value={stream.session.versionId}
			onChange={(versionId) => session.selectVersion(versionId)}
		/>
	);
}
