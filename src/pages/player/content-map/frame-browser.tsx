import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { formatInterval, getIntervalOptions } from "~/components/playback/interval-options";
import { useEngineState } from "~/components/playback/use-engine-state";
import { OptionSheet } from "~/components/sheet/option-sheet";
import type { FrameProvider } from "~/domain/frames/frame-provider";
import type { LoadedVideo } from "~/domain/playback/session-state";
import { playFrom } from "~/domain/playback/transport";
import { Button } from "~/primitives/button";
import { IconButton } from "~/primitives/icon-button";
import { ZoomInIcon, ZoomOutIcon } from "~/primitives/icons";
import { useBookmarks } from "~/queries/bookmarks";
import { useSheet } from "~/state/sheet";
import { useIsLandscape } from "../use-is-landscape";
import { useTimeline } from "../use-timeline";
import { FrameGrid } from "./frame-grid";
import { MapHeader } from "./map-header";
import { OverviewStrip } from "./overview-strip";
import { type MapViewport, useMapViewport } from "./use-map-viewport";

interface FrameBrowserProps {
	video: LoadedVideo;
	provider: FrameProvider;
	durationSec: number;
	onClose(): void;
}

export function FrameBrowser({
	video,
	provider,
	durationSec,
	onClose,
}: FrameBrowserProps): ReactNode {
	const isLandscape = useIsLandscape();
	const { chapters } = useTimeline(video);
	const { data: bookmarks = [] } = useBookmarks(video.entry.item.id);
	const positionSec = useEngineState(video.engine, (snapshot) => snapshot.positionSec);
	const viewport = useMapViewport(durationSec, provider.source.layout.intervalSec, positionSec);

	function playFrame(timeSec: number): void {
		playFrom(video.engine, timeSec);
		onClose();
	}

	return (
		<>
			<MapHeader onClose={onClose}>
				<IntervalButton viewport={viewport} />
				{isLandscape && <ZoomButtons viewport={viewport} />}
			</MapHeader>
			<OverviewStrip provider={provider} durationSec={durationSec} viewport={viewport} />
			<FrameGrid
				viewport={viewport}
				content={{ provider, durationSec, positionSec, chapters, bookmarks, onSelect: playFrame }}
			/>
			{!isLandscape && (
				<View style={styles.footer}>
					<ZoomButtons viewport={viewport} />
				</View>
			)}
		</>
	);
}

function IntervalButton({ viewport }: { viewport: MapViewport }): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const isLandscape = useIsLandscape();
	const sheet = (
		<OptionSheet
			title={t("player.contentMap.interval")}
			options={getIntervalOptions(viewport.intervalsSec)}
			value={viewport.intervalSec}
			onChange={(intervalSec) =>
				intervalSec !== viewport.intervalSec && viewport.selectInterval(intervalSec)
			}
		/>
	);
	return (
		<Button
			size={isLandscape ? "medium" : "small"}
			variant="tonal"
			label={formatInterval(viewport.intervalSec)}
			onPress={() => openSheet(sheet)}
		/>
	);
}

function ZoomButtons({ viewport }: { viewport: MapViewport }): ReactNode {
	const { t } = useTranslation();
	return (["out", "in"] as const).map((direction) => (
		<IconButton
			key={direction}
			icon={direction === "in" ? ZoomInIcon : ZoomOutIcon}
			label={t(direction === "in" ? "player.contentMap.zoomIn" : "player.contentMap.zoomOut")}
			variant="tonal"
			isDisabled={!viewport.canZoom(direction)}
			onPress={() => viewport.zoomByStep(direction)}
		/>
	));
}

const styles = StyleSheet.create((theme) => ({
	footer: {
		flexDirection: "row",
		justifyContent: "center",
		gap: theme.space(1.5),
		paddingVertical: theme.space(1),
	},
}));
