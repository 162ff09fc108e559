import { useEffect, useLayoutEffect } from "react";
import { Dimensions } from "react-native";
import type { Display, OrientationMode } from "~/services/display";
import { useAppContext } from "~/state/app-context";

const MIN_TABLET_SIDE = 600;

/** An iPad in multitasking rejects orientation locks; the layout then follows the window. */
export function requestOrientation(display: Display, mode: OrientationMode): void {
	void Promise.allSettled([display.setOrientation(mode)]);
}

function restoreDefaultOrientation(display: Display): void {
	const { width, height } = Dimensions.get("screen");
	requestOrientation(display, Math.min(width, height) < MIN_TABLET_SIDE ? "portrait" : "sensor");
}

/** Keeps a phone in portrait. As a layout effect, it runs before the first screen's `useFreeOrientation`. */
export function useDefaultOrientation(): void {
	const { display } = useAppContext();
	useLayoutEffect(() => restoreDefaultOrientation(display), [display]);
}

/** Lets the calling screen rotate until it unmounts. */
export function useFreeOrientation(): void {
	const { display } = useAppContext();
	useEffect(() => {
		requestOrientation(display, "sensor");
		return () => restoreDefaultOrientation(display);
	}, [display]);
}
