import { Image } from "expo-image";
import { type ReactNode, useEffect, useSyncExternalStore } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { FrameProvider } from "~/domain/frames/frame-provider";

interface FrameOptions {
	provider: FrameProvider;
	timeSec: number;
	/** Substitutes the nearest cached frame while the one at `timeSec` loads. */
	allowsNearest?: boolean;
}

/** Requests the frame at `timeSec`, cancelling the previous request. Returns a cached frame's index or null. */
export function useFrameIndex({ provider, timeSec, allowsNearest }: FrameOptions): number | null {
	const frameIndex = provider.getFrameIndex(timeSec);

	useEffect(() => {
		const controller = new AbortController();
		// A frame that cannot be decoded keeps its placeholder.
		void Promise.allSettled([provider.loadFrame(frameIndex, controller.signal)]);
		return () => controller.abort();
	}, [provider, frameIndex]);

	return useSyncExternalStore(provider.subscribe, () => {
		if (provider.isCached(frameIndex)) {
			return frameIndex;
		}
		return allowsNearest ? provider.findNearestCachedIndex(frameIndex) : null;
	});
}

interface FrameImageProps {
	provider: FrameProvider;
	/** Null renders a placeholder. */
	frameIndex: number | null;
}

/** Fills its parent with one cell of a sheet. */
export function FrameImage({ provider, frameIndex }: FrameImageProps): ReactNode {
	const { columnCount, rowCount } = provider.source.layout;
	const frame = frameIndex === null ? null : provider.locateFrame(frameIndex);
	return (
		<View style={styles.cell}>
			{frame && (
				<Image
					source={{ uri: frame.uri }}
					alt=""
					cachePolicy="memory"
					style={{
						position: "absolute",
						width: `${columnCount * 100}%`,
						height: `${rowCount * 100}%`,
						left: `${frame.columnIndex * -100}%`,
						top: `${frame.rowIndex * -100}%`,
					}}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	cell: {
		flex: 1,
		overflow: "hidden",
		backgroundColor: theme.colors.divider,
		pointerEvents: "none",
	},
}));
