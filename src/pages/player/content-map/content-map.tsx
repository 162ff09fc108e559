import { skipToken, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { EmptyState } from "~/components/empty-state";
import { ErrorState } from "~/components/error-state";
import { OverlayLayer } from "~/components/playback/overlay-layer";
import { useEngineState } from "~/components/playback/use-engine-state";
import { Backdrop } from "~/components/screen/backdrop";
import type { FrameProvider } from "~/domain/frames/frame-provider";
import type { LoadedVideo } from "~/domain/playback/session-state";
import { isConnectionFailure } from "~/models/app-error";
import { Button } from "~/primitives/button";
import { ContentMapIcon } from "~/primitives/icons";
import { Spinner } from "~/primitives/spinner";
import type { PlaybackEngine } from "~/services/playback-engine";
import { useBackOverride } from "../use-back-override";
import { FrameBrowser } from "./frame-browser";
import { MapHeader } from "./map-header";

interface ContentMapProps {
	video: LoadedVideo;
	providerQuery: UseQueryResult<FrameProvider | null>;
	onClose(): void;
}

export function ContentMap(props: ContentMapProps): ReactNode {
	useBackOverride(props.onClose);
	usePlaybackPause(props.video.engine);
	return (
		<View accessibilityViewIsModal style={StyleSheet.absoluteFillObject}>
			<Backdrop item={props.video.entry.item} />
			<OverlayLayer>
				<MapBody {...props} />
			</OverlayLayer>
		</View>
	);
}

function MapBody({ video, providerQuery, onClose }: ContentMapProps): ReactNode {
	const { t } = useTranslation();
	const { data: provider, error, isFetching, refetch } = providerQuery;
	const durationSec = useEngineState(video.engine, (snapshot) => snapshot.durationSec);
	const isVideoLoading = useEngineState(video.engine, ({ status }) => status === "loading");
	const decodingQuery = useDecodingCheck(video, provider);

	function renderPlaceholder(): ReactNode {
		if (isVideoLoading || isFetching || decodingQuery.isFetching) {
			return (
				<View style={styles.loading}>
					<Spinner size="large" />
				</View>
			);
		}
		// Any other failure of the first frame means that the video has no thumbnails.
		if (isConnectionFailure(decodingQuery.error)) {
			return <ErrorState error={decodingQuery.error} onRetry={decodingQuery.refetch} />;
		}
		return error ? (
			<ErrorState error={error} onRetry={refetch} />
		) : (
			<EmptyState
				icon={ContentMapIcon}
				title={t("player.contentMap.unavailable")}
				message={t("player.contentMap.unavailableHint")}
			>
				<Button label={t("player.contentMap.close")} onPress={onClose} />
			</EmptyState>
		);
	}

	if (provider && durationSec !== null && decodingQuery.isSuccess) {
		return (
			<FrameBrowser video={video} provider={provider} durationSec={durationSec} onClose={onClose} />
		);
	}
	return (
		<>
			<MapHeader onClose={onClose} />
			{renderPlaceholder()}
		</>
	);
}

/** Loads the first frame, which fails for a format that only the compatibility player decodes. */
function useDecodingCheck(
	video: LoadedVideo,
	provider: FrameProvider | null | undefined,
): UseQueryResult<boolean> {
	return useQuery({
		queryKey: ["decodingCheck", video.entry.item.id],
		queryFn: provider ? () => provider.loadFrame(0).then(() => true) : skipToken,
		gcTime: 0,
	});
}

/** Pauses a playing video until the caller unmounts. */
function usePlaybackPause(engine: PlaybackEngine): void {
	useEffect(() => {
		if (!engine.getSnapshot().isPaused) {
			engine.pause();
			return () => engine.play();
		}
	}, [engine]);
}

const styles = StyleSheet.create({
	loading: { flex: 1, justifyContent: "center" },
});
