import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { OverlayBadge, OverlayLayer } from "~/components/playback/overlay-layer";
import { TitleBar } from "~/components/playback/title-bar";
import { useEngineState } from "~/components/playback/use-engine-state";
import { isWaitingForData } from "~/domain/playback/transport";
import type { Rect } from "~/formats/geometry";
import { Icon } from "~/primitives/icon";
import { CastIcon } from "~/primitives/icons";
import { Spinner } from "~/primitives/spinner";
import { Text } from "~/primitives/text";
import { createRectStyle } from "./player-layout";
import type { PlayerProps } from "./player-props";
import { useSessionState } from "./use-playback-session";

/** Shown until the first stream has been resolved. */
export function PlayerLoading({ title, videoArea }: { title: string; videoArea: Rect }): ReactNode {
	return (
		<>
			<View style={[styles.centered, createRectStyle(videoArea)]}>
				<Spinner size="large" />
			</View>
			<OverlayLayer>
				<TitleBar title={title} />
			</OverlayLayer>
		</>
	);
}

/** Says why the picture is not moving on this screen. */
export function PlaybackStatus({
	session,
	video: { engine },
	videoArea,
}: PlayerProps & { videoArea: Rect }): ReactNode {
	const { t } = useTranslation();
	const { isResolving } = useSessionState(session);
	const isWaiting = useEngineState(engine, isWaitingForData);
	const isPlayingExternally = useEngineState(engine, (snapshot) => snapshot.isPlayingExternally);
	return (
		<View style={[styles.centered, createRectStyle(videoArea)]}>
			{(isResolving || isWaiting) && <Spinner size="large" />}
			{isPlayingExternally && (
				<OverlayBadge>
					<Icon icon={CastIcon} />
					<Text variant="item">{t("player.casting.active")}</Text>
				</OverlayBadge>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	centered: {
		alignItems: "center",
		justifyContent: "center",
		pointerEvents: "none",
	},
});
