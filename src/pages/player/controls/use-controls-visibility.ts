import { useEffect, useState } from "react";
import { useEngineState } from "~/components/playback/use-engine-state";
import type { PlaybackEngine } from "~/services/playback-engine";

const AUTO_HIDE_DELAY_MS = 4000;

interface ControlsVisibility {
	isVisible: boolean;
	toggleVisibility(): void;
	/** The controls stay while a finger is on them. */
	setIsTouched(isTouched: boolean): void;
}

/** Hides the controls after 4 s of untouched playback, and shows them when the video ends. */
export function useControlsVisibility(engine: PlaybackEngine): ControlsVisibility {
	const [isShown, setIsShown] = useState(true);
	const [isTouched, setIsTouched] = useState(false);
	const isPlaying = useEngineState(
		engine,
		({ status, isPaused }) => status === "ready" && !isPaused,
	);
	const hasEnded = useEngineState(engine, ({ status }) => status === "ended");

	useEffect(() => {
		if (isShown && isPlaying && !isTouched) {
			const timer = setTimeout(() => setIsShown(false), AUTO_HIDE_DELAY_MS);
			return () => clearTimeout(timer);
		}
	}, [isShown, isPlaying, isTouched]);

	return {
		isVisible: isShown || hasEnded,
		toggleVisibility: () => setIsShown(!isShown),
		setIsTouched,
	};
}
