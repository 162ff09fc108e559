import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Artwork } from "~/components/media/artwork";
import { useEngineState } from "~/components/playback/use-engine-state";
import { getAutoplayEntry } from "~/domain/playback/session-state";
import { getCountdownSec } from "~/domain/playback/transport";
import { Button } from "~/primitives/button";
import { IconButton } from "~/primitives/icon-button";
import { ClearIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { useControlsVariant } from "../player-layout";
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
	const controlsVariant = useControlsVariant();
	if (!entry || seconds === null) {
		return fallback;
	}
	return (
		<View
			testID="up-next-card"
			style={[styles.card, controlsVariant === "landscape" && styles.topCard]}
		>
			{controlsVariant !== "compact" && <Artwork item={entry.item} shape="landscape" width={72} />}
			<View style={styles.lines}>
				<Text variant="caption" color="secondaryText" numberOfLines={1} isTabular>
					{t("player.upNext.countdown", { seconds })}
				</Text>
				<Text variant="item" numberOfLines={1}>
					{formatEntryTitle(entry)}
				</Text>
			</View>
			<Button
				size="small"
				label={t("player.upNext.playNow")}
				onPress={() => session.playEntry(entry)}
			/>
			<IconButton
				icon={ClearIcon}
				label={t("common.cancel")}
				onPress={() => session.cancelAutoplay()}
			/>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: {
		width: "100%",
		maxWidth: 400,
		flexDirection: "row",
		alignItems: "center",
		paddingVertical: theme.space(0.75),
		paddingLeft: theme.space(1),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.background,
	},
	// In landscape, the transport buttons leave no room above the seek bar.
	topCard: { marginTop: theme.space(1), marginBottom: "auto" },
	lines: { flex: 1, marginHorizontal: theme.space(1) },
}));
