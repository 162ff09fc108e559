import type { WritableStore } from "~/services/observable-store";
import type { PlaybackEngine, PlaybackSnapshot } from "~/services/playback-engine";
import type { AppContext } from "../app-context";
import { checkSourceAccess, createEngineError, getFallbackDelivery } from "./diagnose-failure";
import { type PlaybackTarget, type ResolvedTarget, resolveTarget } from "./resolve-target";
import type { EngineKind, LoadedVideo, SessionState } from "./session-state";
import { applyAudioPreference, type TrackPreference } from "./track-matching";
import type { ProgressTracker } from "./track-progress";
import { estimatePositionSec } from "./transport";

export interface LoadTarget extends PlaybackTarget {
	engineKind: EngineKind;
	isPaused: boolean;
}

interface VideoLoaderDelegate {
	createEngine(kind: EngineKind): PlaybackEngine;
	getAudioPreference(): TrackPreference | null;
	onSnapshot(snapshot: PlaybackSnapshot, previousSnapshot: PlaybackSnapshot): void;
	/** Called for each stream that is passed to the engine. The loader stops the returned tracker. */
	recordPlayback(video: LoadedVideo): ProgressTracker;
}

/** Puts one video at a time into an engine, and recovers from or explains its failure. */
export class VideoLoader {
	/** The latest target. Asynchronous work for any other target is discarded. */
	private target: LoadTarget | null = null;
	/** Non-null while the engine holds the video of `target`. */
	private tracker: ProgressTracker | null = null;
	private unsubscribeCallbacks: (() => void)[] = [];

	constructor(
		private readonly context: AppContext,
		private readonly store: WritableStore<SessionState>,
		private readonly delegate: VideoLoaderDelegate,
	) {}

	/** `resolution` is a `resolveTarget` call that has already started for `target`. */
	async load(target: LoadTarget, resolution?: Promise<ResolvedTarget>): Promise<void> {
		this.stopObserving();
		this.target = target;
		this.store.getSnapshot().video?.engine.pause();
		this.store.update({ requestedEntry: target.entry, isResolving: true, error: null });
		try {
			const playback = await (resolution ?? this.resolveTarget(target));
			if (target === this.target) {
				this.startEngine(target, playback);
			}
		} catch (error) {
			this.reportError(target, error);
		}
	}

	/** Loads the current entry again with `changes`, at the same position and pause state. */
	async reload(changes: Partial<LoadTarget>): Promise<void> {
		const snapshot = this.tracker && this.store.getSnapshot().video?.engine.getSnapshot();
		const resumeState = snapshot && {
			startPositionSec: estimatePositionSec(snapshot),
			isPaused: snapshot.isPaused,
		};
		if (this.target) {
			await this.load({ ...this.target, isEntryCurrent: false, ...resumeState, ...changes });
		}
	}

	flushProgress(): void {
		this.tracker?.flush();
	}

	release(): void {
		this.stopObserving();
		this.target = null;
		this.store.getSnapshot().video?.engine.release();
	}

	private resolveTarget(target: LoadTarget): Promise<ResolvedTarget> {
		const { video, loop } = this.store.getSnapshot();
		return resolveTarget(this.context, target, {
			audioPreference: this.delegate.getAudioPreference(),
			currentLoop: target.entry === video?.entry ? loop : undefined,
		});
	}

	private startEngine(
		target: LoadTarget,
		{ stream, startPositionSec, loop }: ResolvedTarget,
	): void {
		const { entry, engineKind, isPaused } = target;
		const video = { entry, stream, engineKind, engine: this.acquireEngine(engineKind) };
		const metadata = { title: entry.item.title, artist: entry.seriesTitle ?? undefined };
		video.engine.load({ stream, startPositionSec, isPaused, metadata });
		this.observeVideo(target, video);
		this.store.update({ video, loop, isResolving: false });
	}

	/** Returns the current engine if it is of `kind`, else replaces it with one that is. */
	private acquireEngine(kind: EngineKind): PlaybackEngine {
		const { video } = this.store.getSnapshot();
		if (video?.engineKind === kind) {
			return video.engine;
		}
		const engine = this.delegate.createEngine(kind);
		if (video) {
			const { rate, volume } = video.engine.getSnapshot();
			engine.setRate(rate);
			engine.setVolume(volume);
			video.engine.release();
		}
		return engine;
	}

	private observeVideo(target: LoadTarget, video: LoadedVideo): void {
		const { session } = video.stream;
		const serverTrack = session?.audioTracks.find(({ id }) => id === session.audioTrackId);
		let latestSnapshot = video.engine.getSnapshot();

		this.tracker = this.delegate.recordPlayback(video);
		this.unsubscribeCallbacks = [
			applyAudioPreference(video.engine, serverTrack ?? this.delegate.getAudioPreference()),
			video.engine.subscribe((snapshot) => {
				const previousSnapshot = latestSnapshot;
				latestSnapshot = snapshot;
				if (snapshot.status === "failed" && previousSnapshot.status !== "failed") {
					this.recoverFromFailure(target, video).catch((error) => this.reportError(target, error));
				}
				this.delegate.onSnapshot(snapshot, previousSnapshot);
			}),
		];
	}

	private stopObserving(): void {
		this.tracker?.stop();
		this.tracker = null;
		for (const unsubscribe of this.unsubscribeCallbacks.splice(0)) {
			unsubscribe();
		}
	}

	/** Falls back to the next delivery once per entry. Otherwise rejects with the failure's cause. */
	private async recoverFromFailure(target: LoadTarget, video: LoadedVideo): Promise<void> {
		this.store.update({ isResolving: true });
		await checkSourceAccess(this.context, video);
		const bestDelivery = getFallbackDelivery(video.stream);
		if (!bestDelivery || target.bestDelivery) {
			throw createEngineError(video);
		}
		if (target === this.target) {
			await this.reload({ bestDelivery });
		}
	}

	private reportError(target: LoadTarget, error: unknown): void {
		if (target === this.target) {
			this.store.update({ error, isResolving: false });
		}
	}
}
