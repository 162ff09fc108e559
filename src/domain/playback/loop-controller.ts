import { findSubtitlePrefs, updateSubtitlePrefs } from "~/database/subtitle-repository";
import type { WritableStore } from "~/services/observable-store";
import type { AppContext } from "../app-context";
import { isActiveLoop, type LoopPoints, NO_LOOP, runLoop } from "./loop-rules";
import { observeVideo } from "./observe-video";
import type { LoadedVideo, SessionState } from "./session-state";
import { estimatePositionSec } from "./transport";

export async function loadSavedLoop(context: AppContext, mediaId: string): Promise<LoopPoints> {
	const prefs = await findSubtitlePrefs(context.database, mediaId);
	return prefs ? { startSec: prefs.loopA, endSec: prefs.loopB } : NO_LOOP;
}

/** Sets, saves and runs the A–B loop of the session's current video. */
export class LoopController {
	/** Null while the session is replacing its stream. */
	private video: LoadedVideo | null = null;
	private stopLoop: (() => void) | null = null;

	constructor(
		private readonly context: AppContext,
		private readonly store: WritableStore<SessionState>,
		private readonly onSaveError: (error: unknown) => void,
	) {
		observeVideo(store, (video) => {
			this.setVideo(video);
			return () => this.release();
		});
	}

	/** Sets A to the position. B is kept if it is still far enough after A. */
	markStart(): void {
		const loop = { ...this.store.getSnapshot().loop, startSec: this.getPositionSec() };
		this.saveLoop(isActiveLoop(loop) ? loop : { startSec: loop.startSec, endSec: null });
	}

	/** Sets B to the position. Returns false, and changes nothing, unless B > A + 0.5 s. */
	markEnd(): boolean {
		const loop = { ...this.store.getSnapshot().loop, endSec: this.getPositionSec() };
		if (isActiveLoop(loop)) {
			this.saveLoop(loop);
		}
		return isActiveLoop(loop);
	}

	clear(): void {
		this.saveLoop(NO_LOOP);
	}

	release(): void {
		this.setVideo(null);
	}

	private getPositionSec(): number | null {
		return this.video && estimatePositionSec(this.video.engine.getSnapshot());
	}

	private saveLoop(loop: LoopPoints): void {
		const { video } = this;
		if (video) {
			this.store.update({ loop });
			this.setVideo(video);
			const changes = { loopA: loop.startSec, loopB: loop.endSec };
			updateSubtitlePrefs(this.context.database, video.entry.item.id, changes).catch(
				this.onSaveError,
			);
		}
	}

	/** Runs the store's loop on `video`. */
	private setVideo(video: LoadedVideo | null): void {
		const { loop } = this.store.getSnapshot();
		this.video = video;
		this.stopLoop?.();
		this.stopLoop = video && isActiveLoop(loop) ? runLoop(video.engine, loop) : null;
	}
}
