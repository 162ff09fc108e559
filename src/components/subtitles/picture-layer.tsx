import { type SkCanvas, Skia, SkiaPictureView, type SkPicture } from "@shopify/react-native-skia";
import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import type { Rect } from "~/formats/geometry";

interface PictureLayerProps {
	/** Disposed of when another picture replaces it. */
	picture: SkPicture | undefined;
	rect: Rect;
	testID: string;
}

export function recordPicture(draw: (canvas: SkCanvas) => void): SkPicture {
	const recorder = Skia.PictureRecorder();
	try {
		draw(recorder.beginRecording());
		return recorder.finishRecordingAsPicture();
	} finally {
		recorder.dispose();
	}
}

export function PictureLayer({ picture, rect, testID }: PictureLayerProps): ReactNode {
	const { x, y, width, height } = rect;
	const shownPicture = useRef(picture);

	useEffect(() => {
		if (shownPicture.current !== picture) {
			shownPicture.current?.dispose();
			shownPicture.current = picture;
		}
	}, [picture]);

	return (
		<View aria-hidden testID={testID} style={[styles.layer, { left: x, top: y }]}>
			<SkiaPictureView picture={picture} style={{ width, height }} />
		</View>
	);
}

const styles = StyleSheet.create({
	layer: { position: "absolute", pointerEvents: "none" },
});
