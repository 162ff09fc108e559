import { Image } from "expo-image";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useEngineState } from "~/components/playback/use-engine-state";
import { Backdrop } from "~/components/screen/backdrop";
import type { MediaItem } from "~/models/media-item";
import { useArtworkUri } from "~/queries/artwork";
import type { ContentFit, PlaybackEngine } from "~/services/playback-engine";

export interface ClipPreviewProps {
	item: MediaItem | undefined;
	contentFit: ContentFit;
}

/** An opaque page for a picture. The area around a letterboxed one shows the blurred preview. */
export function Letterbox({
	item,
	contentFit,
	children,
}: PropsWithChildren<ClipPreviewProps>): ReactNode {
	return (
		<View style={styles.letterbox}>
			{item && contentFit === "contain" && <Backdrop item={item} />}
			<View style={styles.picture}>{children}</View>
		</View>
	);
}

/** Covers the surface, which is blank or still shows the last frame of an earlier page. */
export function ClipPreview({ item, contentFit }: ClipPreviewProps): ReactNode {
	const { data: previewUri } = useArtworkUri(item);
	return (
		<Letterbox item={item} contentFit={contentFit}>
			<View testID="clip-preview" style={styles.picture}>
				{previewUri && (
					<Image
						source={{ uri: previewUri }}
						alt=""
						contentFit={contentFit}
						style={StyleSheet.absoluteFillObject}
					/>
				)}
			</View>
		</Letterbox>
	);
}

export function PreviewUntilFirstFrame({
	engine,
	...previewProps
}: ClipPreviewProps & { engine: PlaybackEngine }): ReactNode {
	const hasFirstFrame = useEngineState(engine, (snapshot) => snapshot.hasFirstFrame);
	return !hasFirstFrame && <ClipPreview {...previewProps} />;
}

const styles = StyleSheet.create((theme) => ({
	letterbox: {
		...StyleSheet.absoluteFillObject,
		pointerEvents: "none",
		backgroundColor: theme.colors.background,
	},
	picture: { flex: 1 },
}));
