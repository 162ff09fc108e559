import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useEngineState } from "~/components/playback/use-engine-state";
import { isPlaying } from "~/services/engine-store";
import type { PlaybackEngine } from "~/services/playback-engine";
import { sheetAtom } from "~/state/sheet";

const AUTO_HIDE_DELAY_MS = 4000;

export interface ControlsVisibility {
	isVisible: boolean;
	isScrubbing: boolean;
	/** Passing true also restarts the delay. */
	setIsShown(isShown: boolean): void;
	setIsScrubbing(isScrubbing: boolean): void;
}

/** Hides the controls after 4 s of untouched playback, and shows them when the video ends. */
export function useControlsVisibility(engine: PlaybackEngine): ControlsVisibility {
	// Each request is a new object, so that it restarts the timer.
	const [request, setRequest] = useState({ isShown: true });
	const [isScrubbing, setIsScrubbing] = useState(false);
	const isSheetOpen = useAtomValue(sheetAtom) !== null;
	const canHide = useEngineState(engine, isPlaying) && !isScrubbing && !isSheetOpen;
	const hasEnded = useEngineState(engine, ({ status }) => status === "ended");

	useEffect(() => {
		if (request.isShown && canHide) {
			const timer = setTimeout(async () => {
				// A screen reader moves between the controls without touching them.
				if (!(await AccessibilityInfo.isScreenReaderEnabled())) {
					// A touch during the await has made a newer request.
					setRequest((latest) => (latest === request ? { isShown: false } : latest));
				}
			}, AUTO_HIDE_DELAY_MS);
			return () => clearTimeout(timer);
		}
	}, [request, canHide]);

	return {
		isVisible: request.isShown || hasEnded,
		isScrubbing,
		setIsShown: (isShown) => setRequest({ isShown }),
		setIsScrubbing,
	};
}
