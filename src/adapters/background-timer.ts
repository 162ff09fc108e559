import { requireOptionalNativeModule } from "expo";
import { startForegroundTimer, type TimerStarter } from "~/services/timer";

/** The native module in `modules/background-timer`, which exists only on Android. */
interface BackgroundTimerModule {
	startTimer(timerId: number, delayMs: number): void;
	cancelTimer(timerId: number): void;
	addListener(eventName: "onTimeout", listener: (event: { timerId: number }) => void): void;
}

function createNativeTimerStarter(nativeModule: BackgroundTimerModule): TimerStarter {
	const callbacksByTimerId = new Map<number, () => void>();
	let nextTimerId = 1;

	nativeModule.addListener("onTimeout", ({ timerId }) => {
		const callback = callbacksByTimerId.get(timerId);
		callbacksByTimerId.delete(timerId);
		callback?.();
	});

	return (callback, delayMs) => {
		const timerId = nextTimerId++;
		callbacksByTimerId.set(timerId, callback);
		nativeModule.startTimer(timerId, delayMs);
		return {
			cancel() {
				callbacksByTimerId.delete(timerId);
				nativeModule.cancelTimer(timerId);
			},
		};
	};
}

const backgroundTimerModule = requireOptionalNativeModule<BackgroundTimerModule>("BackgroundTimer");

/** Starts a timer that fires whenever the process runs. On iOS every timer does. */
export const startBackgroundTimer: TimerStarter = backgroundTimerModule
	? createNativeTimerStarter(backgroundTimerModule)
	: startForegroundTimer;
