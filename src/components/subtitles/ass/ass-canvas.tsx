import type { SkPicture } from "@shopify/react-native-skia";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { PixelRatio } from "react-native";
import type { SystemFonts } from "~/services/system-fonts";
import type { AssOverlayProps } from "../overlay-props";
import { PictureLayer, recordPicture } from "../picture-layer";
import { scheduleFrames } from "../subtitle-clock";
import { AssRenderer } from "./ass-renderer";
import { createFontLibrary, type FontLibrary } from "./fonts/font-library";

const ERROR_RETRY_DELAY_MS = 1000;

interface AssCanvasProps extends AssOverlayProps {
	systemFonts: SystemFonts;
}

function useFontLibrary({
	script,
	fontFiles,
	systemFonts,
	onMissingFonts,
}: AssCanvasProps): FontLibrary | undefined {
	const [fonts, setFonts] = useState<FontLibrary>();
	const reportMissingFonts = useEffectEvent(onMissingFonts);

	useEffect(() => {
		const library = createFontLibrary(script, fontFiles, systemFonts);
		setFonts(library);
		if (library.missingFamilies.length > 0) {
			reportMissingFonts(library.missingFamilies);
		}
	}, [script, fontFiles, systemFonts]);

	return fonts;
}

export function AssCanvas(props: AssCanvasProps): ReactNode {
	const { script, clock, videoRect, topInset = 0, bottomInset = 0, onError } = props;
	const { width, height } = videoRect;
	const { width: videoWidth, height: videoHeight } = props.videoSize ?? script.playResolution;
	const pixelRatio = PixelRatio.get();
	const fonts = useFontLibrary(props);
	const [picture, setPicture] = useState<SkPicture>();

	const showFrame = useEffectEvent((renderer: AssRenderer, timeMs: number): number => {
		let nextChangeMs = timeMs + ERROR_RETRY_DELAY_MS;
		try {
			setPicture(
				recordPicture((canvas) => {
					canvas.scale(1 / pixelRatio, 1 / pixelRatio);
					nextChangeMs = renderer.drawFrame(canvas, timeMs);
				}),
			);
		} catch (error) {
			onError(error);
		}
		return nextChangeMs;
	});

	useEffect(() => {
		if (!fonts || width <= 0 || height <= 0) {
			return;
		}
		const renderer = new AssRenderer({
			script,
			fonts,
			outputSize: { width: width * pixelRatio, height: height * pixelRatio },
			videoSize: { width: videoWidth, height: videoHeight },
			topInset: topInset * pixelRatio,
			bottomInset: bottomInset * pixelRatio,
		});
		const stopFrames = scheduleFrames(clock, (timeMs) => showFrame(renderer, timeMs));
		return () => {
			stopFrames();
			renderer.dispose();
		};
	}, [
		script,
		fonts,
		clock,
		width,
		height,
		videoWidth,
		videoHeight,
		topInset,
		bottomInset,
		pixelRatio,
	]);

	return <PictureLayer picture={picture} rect={videoRect} testID="ass-overlay" />;
}
