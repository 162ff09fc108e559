import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useEngineState } from "~/components/playback/use-engine-state";
import type { PlaybackSession } from "~/domain/playback/playback-session";
import {
	isWaitingForData,
	SEEK_STEP_SEC,
	seekByOffset,
	togglePlayback,
} from "~/domain/playback/transport";
import { PlayIcon } from "~/primitives/custom-icons";
import { IconButton } from "~/primitives/icon-button";
import {
	NextIcon,
	PauseIcon,
	PreviousIcon,
	RestartIcon,
	SeekBackwardIcon,
	SeekForwardIcon,
} from "~/primitives/icons";
import type { PlaybackSnapshot } from "~/services/playback-engine";
import { MIN_TOUCH_SIZE } from "~/theme/themes";
import { useControlsVariant } from "../player-layout";
import type { PlayerProps } from "../player-props";
import { useIsLandscape } from "../use-is-landscape";
import { useSessionState } from "../use-playback-session";

const MAIN_BUTTON_ICONS = {
	play: { icon: PlayIcon, iconVariant: "bold" },
	pause: { icon: PauseIcon, iconVariant: "bold" },
	replay: { icon: RestartIcon, iconVariant: "linear" },
} as const;

function getMainAction({ status, isPaused }: PlaybackSnapshot): keyof typeof MAIN_BUTTON_ICONS {
	if (status === "ended") {
		return "replay";
	}
	return isPaused ? "play" : "pause";
}

interface TransportButtonsProps extends PlayerProps {
	/** Makes room for the preview frame without changing the layout. */
	isHidden: boolean;
}

export function TransportButtons({
	session,
	video: { engine },
	isHidden,
}: TransportButtonsProps): ReactNode {
	const { t } = useTranslation();
	const mainAction = useEngineState(engine, getMainAction);
	const isWaiting = useEngineState(engine, isWaitingForData);
	// In landscape the buttons lie in the middle of the picture, where the spinner also appears.
	const isLandscape = useIsLandscape();
	const variant = isLandscape ? "overlay" : "tonal";
	const isCompact = useControlsVariant() === "compact";
	return (
		<View
			pointerEvents="box-none"
			style={[styles.row, isCompact && styles.compactRow, isHidden && styles.hidden]}
		>
			<QueueButton session={session} direction="previous" />
			<IconButton
				icon={SeekBackwardIcon}
				label={t("player.seekBackward")}
				variant={variant}
				size={52}
				onPress={() => seekByOffset(engine, -SEEK_STEP_SEC)}
			/>
			<View style={isLandscape && isWaiting && styles.hidden}>
				<IconButton
					{...MAIN_BUTTON_ICONS[mainAction]}
					label={t(`player.${mainAction}`)}
					variant={variant}
					size={68}
					onPress={() => togglePlayback(engine)}
				/>
			</View>
			<IconButton
				icon={SeekForwardIcon}
				label={t("player.seekForward")}
				variant={variant}
				size={52}
				onPress={() => seekByOffset(engine, SEEK_STEP_SEC)}
			/>
			<QueueButton session={session} direction="next" />
		</View>
	);
}

function QueueButton({
	session,
	direction,
}: {
	session: PlaybackSession;
	direction: "previous" | "next";
}): ReactNode {
	const { t } = useTranslation();
	const { previousEntry, nextEntry } = useSessionState(session);
	const isLandscape = useIsLandscape();
	const entry = direction === "next" ? nextEntry : previousEntry;
	return (
		<View pointerEvents="box-none" style={styles.queueButton}>
			{(previousEntry || nextEntry) && (
				<IconButton
					icon={direction === "next" ? NextIcon : PreviousIcon}
					iconVariant="bold"
					label={t(`player.${direction}`)}
					variant={isLandscape ? "overlay" : "plain"}
					isDisabled={!entry}
					onPress={() => entry && session.playEntry(entry)}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		width: "100%",
		maxWidth: 420,
		flexDirection: "row",
		alignSelf: "center",
		alignItems: "center",
		justifyContent: "space-between",
		padding: theme.space(1),
	},
	compactRow: { paddingVertical: 0 },
	hidden: { opacity: 0 },
	queueButton: { width: MIN_TOUCH_SIZE },
}));
