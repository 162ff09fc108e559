import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { isActiveLoop } from "~/domain/playback/loop-rules";
import type { PlaybackSession } from "~/domain/playback/playback-session";
import { Icon } from "~/primitives/icon";
import { ClearIcon, LoopIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { MIN_TOUCH_SIZE } from "~/theme/themes";
import { formatTimecode } from "~/translations/format-text";
import { useSessionState } from "../use-playback-session";

/** Shown for as long as an A–B loop is active. A press clears the loop. */
export function LoopChip({ session }: { session: PlaybackSession }): ReactNode {
	const { t } = useTranslation();
	const { loop } = useSessionState(session);
	if (!isActiveLoop(loop)) {
		return null;
	}
	return (
		<Pressable
			accessibilityHint={t("subtitles.loop.clear")}
			onPress={() => session.loop.clear()}
			style={styles.touchTarget}
		>
			<View style={styles.pill}>
				<Icon icon={LoopIcon} size={16} />
				<Text variant="label" isTabular>
					{t("subtitles.loop.chip", {
						start: formatTimecode(loop.startSec),
						end: formatTimecode(loop.endSec),
					})}
				</Text>
				<Icon icon={ClearIcon} size={18} variant="bold" />
			</View>
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	touchTarget: {
		alignSelf: "flex-start",
		minHeight: MIN_TOUCH_SIZE,
		justifyContent: "center",
		marginHorizontal: theme.screenMargin,
	},
	pill: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1),
		paddingLeft: theme.space(1.5),
		paddingRight: theme.space(1),
		paddingVertical: theme.space(0.75),
		borderRadius: theme.radius.pill,
		borderWidth: 1,
		borderColor: theme.colors.divider,
		backgroundColor: theme.colors.overlay,
	},
}));
