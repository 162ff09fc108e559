import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useEngineState } from "~/components/playback/use-engine-state";
import { Text } from "~/primitives/text";
import type { PlaybackEngine } from "~/services/playback-engine";
import { formatTimecode, joinCaptionParts } from "~/translations/format-text";
import { formatClockTime } from "../player-text";

export function TimeLabels({
	engine,
	hasEndTime,
}: {
	engine: PlaybackEngine;
	hasEndTime: boolean;
}): ReactNode {
	const { t } = useTranslation();
	const positionSec = useEngineState(engine, (snapshot) => Math.floor(snapshot.positionSec));
	const durationSec = useEngineState(engine, (snapshot) => snapshot.durationSec);
	const rate = useEngineState(engine, (snapshot) => snapshot.rate);
	const isLoading = useEngineState(engine, ({ status }) => status === "loading");

	function formatRemainingTime(): string {
		if (durationSec === null) {
			return isLoading ? "" : t("player.live");
		}
		const remainingSec = durationSec - positionSec;
		const endTimeMs = Date.now() + (remainingSec / rate) * 1000;
		return joinCaptionParts(
			`−${formatTimecode(remainingSec)}`,
			hasEndTime && t("player.endsAt", { time: formatClockTime(endTimeMs) }),
		);
	}

	return (
		<View style={styles.row}>
			<Text variant="caption" isTabular>
				{formatTimecode(positionSec)}
			</Text>
			<Text variant="caption" color="secondaryText" isTabular>
				{formatRemainingTime()}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		justifyContent: "space-between",
		marginTop: -theme.space(1.25),
		pointerEvents: "none",
	},
}));
