import { useSetAtom } from "jotai";
import { use, useEffect, useRef } from "react";
import { type BlurTarget, focusedBlurTargetAtom } from "~/state/blur-target";
import { ScreenFocusContext } from "~/state/screen-focus";

/** Returns the ref for the screen's `BlurTargetView`, and publishes it when the screen gains focus. */
export function useScreenBlurTarget(): BlurTarget {
	const blurTarget: BlurTarget = useRef(null);
	const isFocused = use(ScreenFocusContext);
	const setFocusedBlurTarget = useSetAtom(focusedBlurTargetAtom);

	useEffect(() => {
		if (isFocused) {
			setFocusedBlurTarget(blurTarget);
		}
	}, [isFocused, setFocusedBlurTarget]);

	return blurTarget;
}
