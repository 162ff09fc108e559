import { useState } from "react";
import { useAppContext } from "~/state/app-context";
import type { ControlsVisibility } from "./controls/use-controls-visibility";

type OverlayMode = "controls" | "locked" | "contentMap";

interface OverlayModeState {
	mode: OverlayMode;
	setMode(mode: OverlayMode): void;
	/** Also plays a haptic effect, and hides or shows the controls. */
	setLocked(isLocked: boolean): void;
}

export function useOverlayMode(visibility: ControlsVisibility): OverlayModeState {
	const { haptics } = useAppContext();
	const [mode, setMode] = useState<OverlayMode>("controls");

	function setLocked(isLocked: boolean): void {
		void haptics.playImpact();
		visibility.setIsShown(!isLocked);
		setMode(isLocked ? "locked" : "controls");
	}

	return { mode, setMode, setLocked };
}
