import { act, screen } from "@testing-library/react-native";
import type { TestContext } from "../factories/context";
import type { FakeEngine } from "../fakes/fake-engine";
import { renderApp } from "./render-app";

/** Opens the Player on a 10-minute video that is paused at `positionSec`. */
export async function renderPlayer(
	context: TestContext,
	mediaId: string,
	positionSec = 0,
): Promise<FakeEngine> {
	await renderApp(context, `/player/${mediaId}`);
	await screen.findByRole("slider");
	const [engine] = context.engines;
	await act(() =>
		engine.update({ status: "ready", isPaused: true, positionSec, durationSec: 600 }),
	);
	return engine;
}
