import { getMediaEntry } from "~/database/media-entry-repository";
import { createObservableStore } from "~/services/observable-store";
import type { EngineOptions } from "~/services/playback-engine";
import type { AppContext } from "../app-context";
import { getStartPositionSec } from "../playback/progress-rules";
import { recordPlayback } from "../playback/record-playback";
import { INITIAL_SESSION_STATE, type LoadedVideo } from "../playback/session-state";
import type { TrackPreference } from "../playback/track-matching";
import type { ProgressTracker } from "../playback/track-progress";
import { VideoLoader } from "../playback/video-loader";
import { recordProgress } from "../progress-sync/record-progress";
import { hasCompleted, needsPositionReset, needsRewind } from "./clip-progress";

/** Three engines buffer at once, so each one buffers less than the Player's. */
const ENGINE_OPTIONS: EngineOptions = { isSurfaceTransformed: true, forwardBufferSec: 8 };

export interface ClipPlayerDelegate {
	getAudioPreference(): TrackPreference | null;
	onEnd(): void;
	onError(error: unknown): void;
}

/** One reusable engine of the feed. It plays, saves and reports its clip only while it is active. */
export class ClipPlayer {
	private readonly store = createObservableStore(INITIAL_SESSION_STATE);
	private readonly loader: VideoLoader;
	/** The latest request. Asynchronous work for any other request is discarded. */
	private request: { mediaId: string; startPositionSec?: number } | null = null;
	/** Non-null while the engine holds the clip of `request`. */
	private video: LoadedVideo | null = null;
	private tracker: ProgressTracker | null = null;
	private isActive = false;
	private playsWhenLoaded = false;
	private isWatched = false;

	readonly getSnapshot = this.store.getSnapshot;
	readonly subscribe = this.store.subscribe;

	constructor(
		private readonly context: AppContext,
		private readonly delegate: ClipPlayerDelegate,
	) {
		this.loader = new VideoLoader(context, this.store, {
			createEngine: () => context.createSystemEngine(ENGINE_OPTIONS),
			getAudioPreference: delegate.getAudioPreference,
			recordPlayback: (video) => this.attachVideo(video),
			onSnapshot: ({ status }, previousSnapshot) => {
				if (this.isActive && status === "ended" && previousSnapshot.status !== "ended") {
					delegate.onEnd();
				}
			},
		});
	}

	/** Loads the clip unless it is already requested. A failure is reported through `error`. */
	async load(mediaId: string, startPositionSec?: number): Promise<void> {
		if (mediaId !== this.request?.mediaId) {
			this.request = { mediaId, startPositionSec };
			await this.loadRequest();
		}
	}

	retry(): Promise<void> {
		return this.getSnapshot().requestedEntry
			? this.loader.reload({ bestDelivery: undefined })
			: this.loadRequest();
	}

	activate(): void {
		this.isActive = true;
		this.playsWhenLoaded = true;
		if (this.video && needsRewind(this.video.engine.getSnapshot())) {
			this.video.engine.seek(0);
		}
		this.applyActivity();
	}

	/** Stops a clip that the viewer has swiped away from. */
	deactivate(): void {
		this.isActive = false;
		this.stopRecording();
		this.pause();
		if (this.video) {
			this.resetEarlyPosition(this.video).catch(this.delegate.onError);
		}
	}

	/** Also applies to a clip that has not loaded yet. */
	pause(): void {
		this.playsWhenLoaded = false;
		this.video?.engine.pause();
	}

	/** Pauses a playing clip. The returned function resumes it, unless it has been deactivated. */
	suspendPlayback(): () => void {
		const wasPlaying = this.video?.engine.getSnapshot().isPaused === false;
		this.video?.engine.pause();
		return () => {
			if (wasPlaying && this.isActive) {
				this.video?.engine.play();
			}
		};
	}

	release(): void {
		this.request = null;
		this.loader.release();
	}

	private async loadRequest(): Promise<void> {
		const { request } = this;
		if (!request) {
			return;
		}
		this.detachVideo();
		this.store.update({ requestedEntry: null, isResolving: true, error: null });
		const [result] = await Promise.allSettled([
			getMediaEntry(this.context.database, request.mediaId),
		]);
		if (request !== this.request) {
			return;
		}
		if (result.status === "rejected") {
			this.store.update({ error: result.reason, isResolving: false });
			return;
		}
		const entry = result.value;
		const startPositionSec = request.startPositionSec ?? getStartPositionSec(entry.playbackState);
		this.isWatched = entry.isWatched;
		await this.loader.load({
			entry,
			isEntryCurrent: true,
			startPositionSec,
			engineKind: "system",
			isPaused: true,
		});
	}

	private attachVideo(video: LoadedVideo): ProgressTracker {
		if (video.entry === this.getSnapshot().requestedEntry) {
			this.video = video;
			this.applyActivity();
		}
		return { flush: () => this.tracker?.flush(), stop: () => this.detachVideo() };
	}

	private detachVideo(): void {
		this.stopRecording();
		this.video = null;
	}

	private applyActivity(): void {
		if (this.video && this.isActive) {
			this.tracker = recordPlayback(this.context, this.video, this.delegate.onError);
		}
		if (this.playsWhenLoaded) {
			this.video?.engine.play();
		} else {
			this.video?.engine.pause();
		}
	}

	private stopRecording(): void {
		this.tracker?.stop();
		this.tracker = null;
	}

	/** Swiping past a watched clip leaves it watched. */
	private async resetEarlyPosition({ entry, engine }: LoadedVideo): Promise<void> {
		const snapshot = engine.getSnapshot();
		this.isWatched ||= hasCompleted(snapshot);
		if (needsPositionReset(snapshot)) {
			const progress = { positionSec: 0, completed: this.isWatched, lastPlayedAt: new Date() };
			await recordProgress(this.context, [entry.item], progress);
		}
	}
}
