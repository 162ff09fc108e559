import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useEngineState } from "~/components/playback/use-engine-state";
import { Image } from "~/primitives/image";
import type { ContentFit, PlaybackEngine } from "~/services/playback-engine";

export interface ClipPreviewProps {
	previewUri: string | undefined;
	contentFit: ContentFit;
}

/** Opaque, because the surface below can still show the last frame of an earlier page. */
export function ClipPreview({ previewUri, contentFit }: ClipPreviewProps): ReactNode {
	return (
		<View testID="clip-preview" style={styles.cover}>
			{previewUri && (
				<Image source={{ uri: previewUri }} alt="" contentFit={contentFit} style={styles.image} />
			)}
		</View>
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
	cover: { ...StyleSheet.absoluteFillObject, backgroundColor: theme.colors.background },
	image: { flex: 1 },
}));
