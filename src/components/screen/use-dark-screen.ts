import { useIsFocused } from "expo-router";
import { useSetAtom } from "jotai";
import { useLayoutEffect } from "react";
import { darkScreenCountAtom } from "~/state/appearance";

/** Applies the dark theme while the calling screen is focused, so that its sheets are dark too. */
export function useDarkScreen({ isEnabled = true } = {}): void {
	const isActive = useIsFocused() && isEnabled;
	const setDarkScreenCount = useSetAtom(darkScreenCountAtom);

	useLayoutEffect(() => {
		if (isActive) {
			setDarkScreenCount((count) => count + 1);
			return () => setDarkScreenCount((count) => count - 1);
		}
	}, [isActive, setDarkScreenCount]);
}
