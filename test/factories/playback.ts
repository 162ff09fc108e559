import { expect, onTestFinished } from "vitest";
import { PlaybackSession } from "~/domain/playback/playback-session";
import type { PlaybackRequest } from "~/domain/playback/resolve-playback";
import type { SubtitleNotice } from "~/domain/subtitles/subtitle-state";
import type { FakeEngine } from "../fakes/fake-engine";
import type { TestContext } from "./context";

/** Starts a session whose 10-minute video has loaded and is playing. */
export async function startSession(context: TestContext, request: PlaybackRequest) {
	const notices: SubtitleNotice[] = [];
	const session = new PlaybackSession(
		context,
		request,
		(error) => expect.unreachable(String(error)),
		(notice) => notices.push(notice),
	);
	onTestFinished(() => session.close());
	await session.start();
	const engine = context.engines.at(-1) as FakeEngine;
	engine.update({ status: "ready", durationSec: 600 });
	return { session, engine, notices };
}

export function playToEnd(engine: FakeEngine): void {
	engine.update({ status: "ended", isPaused: true, positionSec: 600, durationSec: 600 });
}

export function waitForLoadCount(engine: FakeEngine, loadCount: number): Promise<void> {
	return expect.poll(() => engine.loadRequests).toHaveLength(loadCount);
}
