import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { togglePlayback } from "~/domain/playback/transport";
import { type ClipProps, useClip } from "../use-clip";
import { ClipFailure } from "./clip-failure";
import { ClipPreview, type ClipPreviewProps, PreviewUntilFirstFrame } from "./clip-preview";
import { ClipStatus, LoadingBadge } from "./clip-status";
import { EdgeScrims } from "./edge-scrims";

interface ClipOverlayProps extends ClipProps, ClipPreviewProps {
	isCurrent: boolean;
	onSwipe(pageOffset: 1 | -1): void;
}

/** Everything that moves with a clip's picture: its preview, its tap target and its failure. */
export function ClipOverlay({
	mediaId,
	player,
	isCurrent,
	onSwipe,
	...previewProps
}: ClipOverlayProps): ReactNode {
	const { t } = useTranslation();
	const { video, error } = useClip({ mediaId, player });

	function togglePause(): void {
		if (video) {
			togglePlayback(video.engine);
		}
	}

	function handleAccessibilityAction(actionName: string): void {
		if (actionName === "activate") {
			togglePause();
		} else {
			onSwipe(actionName === "next" ? 1 : -1);
		}
	}

	return (
		<>
			{video ? (
				<PreviewUntilFirstFrame {...previewProps} engine={video.engine} />
			) : (
				<ClipPreview {...previewProps} />
			)}
			<EdgeScrims />
			{error ? (
				<ClipFailure
					mediaId={mediaId}
					sourceId={previewProps.item?.sourceId}
					error={error}
					onRetry={() => player.retry()}
					onNext={() => onSwipe(1)}
				/>
			) : (
				<Pressable
					role="button"
					aria-label={t("feed.togglePause")}
					accessibilityActions={[
						{ name: "activate" },
						{ name: "next", label: t("player.next") },
						{ name: "previous", label: t("player.previous") },
					]}
					onAccessibilityAction={({ nativeEvent }) =>
						handleAccessibilityAction(nativeEvent.actionName)
					}
					disabled={!isCurrent}
					onPress={togglePause}
					style={styles.tapTarget}
				>
					{isCurrent && (video ? <ClipStatus engine={video.engine} /> : <LoadingBadge />)}
				</Pressable>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	tapTarget: { flex: 1, alignItems: "center", justifyContent: "center" },
});
