import { useRef } from "react";
import { type PinchGesture, usePinchGesture } from "react-native-gesture-handler";

export type ZoomDirection = "in" | "out";

/** Calls `onStep` each time the distance between the fingers has changed by the factor `stepScale`. */
export function usePinchSteps(
	stepScale: number,
	onStep: (direction: ZoomDirection, focalY: number) => void,
): PinchGesture {
	const scaleAtLastStep = useRef(1);
	return usePinchGesture({
		disableReanimated: true,
		onActivate: () => {
			scaleAtLastStep.current = 1;
		},
		onUpdate: ({ scale, focalY }) => {
			const ratio = scale / scaleAtLastStep.current;
			if (ratio >= stepScale || ratio <= 1 / stepScale) {
				scaleAtLastStep.current = scale;
				onStep(ratio > 1 ? "in" : "out", focalY);
			}
		},
	});
}
