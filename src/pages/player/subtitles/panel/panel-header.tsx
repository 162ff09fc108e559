import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useEngineState } from "~/components/playback/use-engine-state";
import { togglePlayback } from "~/domain/playback/transport";
import { CloseIcon, PlayIcon } from "~/primitives/custom-icons";
import { IconButton } from "~/primitives/icon-button";
import { BackIcon, PauseIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import type { PlaybackEngine } from "~/services/playback-engine";

interface PanelHeaderProps {
	title: string;
	/** Replaces the title. */
	tabs?: ReactNode;
	engine: PlaybackEngine;
	onBack?(): void;
	onClose(): void;
}

export function PanelHeader({ title, tabs, engine, onBack, onClose }: PanelHeaderProps): ReactNode {
	const { t } = useTranslation();
	const isPaused = useEngineState(engine, (snapshot) => snapshot.isPaused);
	return (
		<View style={styles.header}>
			{onBack && <IconButton icon={BackIcon} label={t("common.back")} onPress={onBack} />}
			<View style={[styles.title, !onBack && styles.leadingTitle]}>
				{tabs || (
					<Text role="heading" variant="section" numberOfLines={1}>
						{title}
					</Text>
				)}
			</View>
			<IconButton
				icon={isPaused ? PlayIcon : PauseIcon}
				iconVariant="bold"
				label={t(isPaused ? "player.play" : "player.pause")}
				onPress={() => togglePlayback(engine)}
			/>
			<IconButton icon={CloseIcon} label={t("subtitles.close")} onPress={onClose} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	header: { flexDirection: "row", alignItems: "center", paddingHorizontal: theme.space(0.5) },
	title: { flex: 1 },
	leadingTitle: { paddingLeft: theme.space(1.5), paddingRight: theme.space(0.5) },
}));
