import { useEffect, useRef } from "react";
import { AppState } from "react-native";
import { useAppContext } from "~/state/app-context";

/** A level from 0 to 1 that a swipe changes. */
export interface LevelControl {
	getLevel(): number;
	setLevel(level: number): void;
}

/** Overrides the brightness until the caller unmounts, but only while the app is active. */
export function useBrightness(): LevelControl {
	const { display } = useAppContext();
	const systemLevel = useRef(0.5);
	const chosenLevel = useRef<number | null>(null);

	useEffect(() => {
		async function applyChosenLevel(): Promise<void> {
			if (chosenLevel.current === null) {
				systemLevel.current = await display.getBrightness();
			} else {
				await display.setBrightness(chosenLevel.current);
			}
		}
		void applyChosenLevel();
		// On iOS the override would otherwise stay in effect in other apps.
		const subscription = AppState.addEventListener("change", (appState) =>
			appState === "active" ? applyChosenLevel() : display.restoreBrightness(),
		);
		return () => {
			subscription.remove();
			void display.restoreBrightness();
		};
	}, [display]);

	return {
		getLevel: () => chosenLevel.current ?? systemLevel.current,
		setLevel(level) {
			chosenLevel.current = level;
			void display.setBrightness(level);
		},
	};
}
