import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { PlaybackSession } from "~/domain/playback/playback-session";
import { replayLine } from "~/domain/subtitles/line-playback";
import { Button } from "~/primitives/button";
import { IconButton } from "~/primitives/icon-button";
import { ClearIcon, RestartIcon } from "~/primitives/icons";
import { showToast } from "~/primitives/toast";
import { formatTimecode } from "~/translations/format-text";
import { useSessionState } from "../../use-playback-session";

/** Replays the current line, and sets or clears the A–B loop. */
export function LineControls({ session }: { session: PlaybackSession }): ReactNode {
	const { t } = useTranslation();
	const { startSec, endSec } = useSessionState(session).loop;

	function replayCurrentLine(): void {
		if (!replayLine(session)) {
			showToast(t("subtitles.replay.noLine"));
		}
	}

	function markLoopEnd(): void {
		if (!session.loop.markEnd()) {
			showToast(t("subtitles.loop.tooShort"));
		}
	}

	return (
		<View style={styles.row}>
			<View style={styles.cell}>
				<Button
					size="medium"
					variant="tonal"
					icon={RestartIcon}
					label={t("subtitles.replay.title")}
					onPress={replayCurrentLine}
				/>
			</View>
			<LoopPointButton point="start" timeSec={startSec} onPress={() => session.loop.markStart()} />
			<LoopPointButton
				point="end"
				timeSec={endSec}
				isDisabled={startSec === null}
				onPress={markLoopEnd}
			/>
			<IconButton
				variant="tonal"
				icon={ClearIcon}
				label={t("subtitles.loop.clear")}
				isDisabled={startSec === null}
				onPress={() => session.loop.clear()}
			/>
		</View>
	);
}

interface LoopPointButtonProps {
	point: "start" | "end";
	/** Null while the point is not set. */
	timeSec: number | null;
	isDisabled?: boolean;
	onPress(): void;
}

function LoopPointButton({ point, timeSec, ...buttonProps }: LoopPointButtonProps): ReactNode {
	const { t } = useTranslation();
	const label =
		timeSec === null
			? t(point === "start" ? "subtitles.loop.setStart" : "subtitles.loop.setEnd")
			: t(`subtitles.loop.${point}`, { time: formatTimecode(timeSec) });
	return (
		<View style={styles.cell}>
			<Button
				{...buttonProps}
				size="medium"
				variant={timeSec === null ? "tonal" : "filled"}
				label={label}
			/>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		gap: theme.space(0.75),
		paddingHorizontal: theme.screenMargin,
		paddingTop: theme.space(0.5),
		paddingBottom: theme.space(1),
	},
	cell: { flexGrow: 1 },
}));
