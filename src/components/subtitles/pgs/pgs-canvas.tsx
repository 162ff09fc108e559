import type { SkPicture } from "@shopify/react-native-skia";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import type { PgsOverlayProps } from "../overlay-props";
import { PictureLayer, recordPicture } from "../picture-layer";
import { drawBitmaps, type PgsFrame } from "./draw-bitmaps";
import { scheduleDisplaySets } from "./schedule-display-sets";

export function PgsCanvas(props: PgsOverlayProps): ReactNode {
	const { reader, displaySets, clock, videoRect, topInset = 0, bottomInset = 0 } = props;
	const { width, height } = videoRect;
	const [frame, setFrame] = useState<PgsFrame | null>(null);
	const [picture, setPicture] = useState<SkPicture>();
	const reportError = useEffectEvent(props.onError);

	useEffect(
		() =>
			scheduleDisplaySets({ reader, displaySets, clock, onFrame: setFrame, onError: reportError }),
		[reader, displaySets, clock],
	);

	useEffect(() => {
		setPicture(
			recordPicture((canvas) => {
				if (frame) {
					drawBitmaps(canvas, frame, { width, height }, { topInset, bottomInset });
				}
			}),
		);
	}, [frame, width, height, topInset, bottomInset]);

	return <PictureLayer picture={picture} rect={videoRect} testID="pgs-overlay" />;
}
