import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Artwork } from "~/components/media/artwork";
import { useEngineState } from "~/components/playback/use-engine-state";
import { getAutoplayEntry } from "~/domain/playback/session-state";
import { getCountdownSec } from "~/domain/playback/transport";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";
import type { PlayerProps } from "../player-props";
import { formatEntryTitle } from "../player-text";
import { useSessionState } from "../use-playback-session";

interface UpNextCardProps extends PlayerProps {
	/** Rendered while no countdown runs. */
	fallback: ReactNode;
}

/** Counts down the last seconds of a video after which the queue continues. */
export function UpNextCard({ session, video, fallback }: UpNextCardProps): ReactNode {
	const { t } = useTranslation();
	const entry = getAutoplayEntry(useSessionState(session));
	const seconds = useEngineState(video.engine, (snapshot) => entry && getCountdownSec(snapshot));
	if (!entry || seconds === null) {
		return fallback;
	}
	return (
		<View style={styles.card}>
			<View style={styles.row}>
				<Artwork item={entry.item} shape="landscape" width={72} />
				<View style={styles.column}>
					<Text variant="caption" color="secondaryText" isTabular>
						{t("player.upNext.countdown", { seconds })}
					</Text>
					<Text variant="item" numberOfLines={2}>
						{formatEntryTitle(entry)}
					</Text>
				</View>
			</View>
			<View style={styles.row}>
				<View style={styles.column}>
					<Button
						size="small"
						variant="tonal"
						label={t("common.cancel")}
						onPress={() => session.cancelAutoplay()}
					/>
				</View>
				<View style={styles.column}>
					<Button
						size="small"
						label={t("player.upNext.playNow")}
						onPress={() => session.playEntry(entry)}
					/>
				</View>
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: {
		width: 224,
		gap: theme.space(0.5),
		padding: theme.space(1.5),
		paddingBottom: theme.space(0.75),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.background,
	},
	row: { flexDirection: "row", alignItems: "center", gap: theme.space(1.25) },
	column: { flex: 1 },
}));
