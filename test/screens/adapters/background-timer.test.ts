import { requireOptionalNativeModule } from "expo";
import { startBackgroundTimer } from "~/adapters/background-timer";
import { createHttpClient, type Fetch } from "~/services/http/http-client";

jest.mock("expo", () => {
	const { EventEmitter } = require("node:events");
	const nativeModule = Object.assign(new EventEmitter(), {
		startTimer: jest.fn(),
		cancelTimer: jest.fn(),
	});
	return { ...jest.requireActual("expo"), requireOptionalNativeModule: () => nativeModule };
});

const nativeModule = requireOptionalNativeModule("BackgroundTimer");

const fetchWithoutResponse: Fetch = (_url, { signal }) =>
	new Promise((_resolve, reject) => signal.addEventListener("abort", () => reject(signal.reason)));

function emitLatestTimeout(): void {
	const [timerId] = nativeModule.startTimer.mock.lastCall;
	nativeModule.emit("onTimeout", { timerId });
}

// No JavaScript timer fires, as in Android's background.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("startBackgroundTimer", () => {
	it("times out an HTTP request while JavaScript timers are stopped", async () => {
		const httpClient = createHttpClient(fetchWithoutResponse, startBackgroundTimer);
		const response = httpClient.sendRequest({ url: "http://nas.test/" });

		emitLatestTimeout();

		await expect(response).rejects.toMatchObject({ code: "timeout" });
	});

	it("ignores an event that was in flight when its timer was cancelled", () => {
		const callback = jest.fn();
		startBackgroundTimer(callback, 1000).cancel();

		emitLatestTimeout();

		expect(callback).not.toHaveBeenCalled();
	});
});
