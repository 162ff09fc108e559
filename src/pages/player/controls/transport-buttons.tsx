import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useEngineState } from "~/components/playback/use-engine-state";
import { SEEK_STEP_SEC, seekByOffset, togglePlayback } from "~/domain/playback/transport";
import { PlayIcon } from "~/primitives/custom-icons";
import { IconButton } from "~/primitives/icon-button";
import { PauseIcon, RestartIcon, SeekBackwardIcon, SeekForwardIcon } from "~/primitives/icons";
import type { PlaybackEngine, PlaybackSnapshot } from "~/services/playback-engine";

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

export function TransportButtons({ engine }: { engine: PlaybackEngine }): ReactNode {
	const { t } = useTranslation();
	const mainAction = useEngineState(engine, getMainAction);
	return (
		<View style={styles.row}>
			<IconButton
				icon={SeekBackwardIcon}
				label={t("player.seekBackward")}
				variant="tonal"
				size={52}
				onPress={() => seekByOffset(engine, -SEEK_STEP_SEC)}
			/>
			<IconButton
				{...MAIN_BUTTON_ICONS[mainAction]}
				label={t(`player.${mainAction}`)}
				variant="tonal"
				size={68}
				onPress={() => togglePlayback(engine)}
			/>
			<IconButton
				icon={SeekForwardIcon}
				label={t("player.seekForward")}
				variant="tonal"
				size={52}
				onPress={() => seekByOffset(engine, SEEK_STEP_SEC)}
			/>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: { flexDirection: "row", alignSelf: "center", alignItems: "center", gap: theme.space(4.5) },
}));
