import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useProgressTracking } from "~/components/playback/use-progress-tracking";
import { useDarkScreen } from "~/components/screen/use-dark-screen";
import type { PlaybackRequest } from "~/domain/playback/resolve-playback";
import { useMediaEntry } from "~/queries/media-entries";
import type { PlaybackEngine } from "~/services/playback-engine";
import { useAppContext } from "~/state/app-context";
import { PlayerControls } from "./controls/player-controls";
import { PlaybackFailure } from "./playback-failure";
import { usePlaybackLoading } from "./use-playback-loading";

export function PlayerPage({ request }: { request: PlaybackRequest }): ReactNode {
	const { createSystemEngine } = useAppContext();
	const [engine, setEngine] = useState<PlaybackEngine | null>(null);
	useDarkScreen();

	useEffect(() => {
		const createdEngine = createSystemEngine();
		setEngine(createdEngine);
		return () => createdEngine.release();
	}, [createSystemEngine]);

	return (
		<View style={styles.screen}>{engine && <Player engine={engine} request={request} />}</View>
	);
}

function Player({
	engine,
	request,
}: {
	engine: PlaybackEngine;
	request: PlaybackRequest;
}): ReactNode {
	const { data: entry } = useMediaEntry(request.mediaId);
	const { playback, error, retry } = usePlaybackLoading(engine, request);
	useProgressTracking(engine, playback?.item);

	return (
		<>
			<engine.VideoSurface contentFit="contain" />
			{error ? (
				<PlaybackFailure item={entry?.item} error={error} onRetry={retry} />
			) : (
				<PlayerControls engine={engine} title={entry?.item.title ?? ""} />
			)}
		</>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1, backgroundColor: "black" },
});
