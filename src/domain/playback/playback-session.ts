import { DEFAULT_SETTINGS } from "~/database/settings-repository";
import type { MediaEntry } from "~/models/media-item";
import { createObservableStore } from "~/services/observable-store";
import type { MediaTrack, PlaybackEngine, PlaybackSnapshot } from "~/services/playback-engine";
import type { AppContext } from "../app-context";
import { isOnDevice } from "../library/availability";
import { SubtitleSession } from "../subtitles/subtitle-session";
import type { SubtitleNotice } from "../subtitles/subtitle-state";
import { takeFirstVideo } from "./first-video";
import { LoopController } from "./loop-controller";
import { isActiveLoop } from "./loop-rules";
import { findAdjacentEntries, findQueue } from "./queue";
import { recordPlayback } from "./record-playback";
import type { PlaybackRequest } from "./resolve-playback";
import type { ResolvedTarget } from "./resolve-target";
import { type EngineKind, getAutoplayEntry, INITIAL_SESSION_STATE } from "./session-state";
import { createSleepTimer, isPastDeadline, type SleepDuration } from "./sleep-timer";
import { createLanguagePreference, type TrackPreference } from "./track-matching";
import { type LoadTarget, VideoLoader } from "./video-loader";

/**
 * The state of one open Player: its queue, and the choices that carry from one video to the next.
 * Engine events drive it, because Android stops JavaScript timers in picture-in-picture.
 */
export class PlaybackSession {
	private readonly store = createObservableStore(INITIAL_SESSION_STATE);
	private readonly loader: VideoLoader;
	private readonly queue: string[] | undefined;
	private settings = DEFAULT_SETTINGS;
	private chosenEngineKind: EngineKind | null = null;
	private chosenAudioTrack: TrackPreference | null = null;
	private isClosed = false;

	readonly loop: LoopController;
	readonly subtitles: SubtitleSession;
	readonly getSnapshot = this.store.getSnapshot;
	readonly subscribe = this.store.subscribe;

	constructor(
		private readonly context: AppContext,
		private readonly request: PlaybackRequest,
		onSaveError: (error: unknown) => void,
		onSubtitleNotice: (notice: SubtitleNotice) => void,
	) {
		this.loop = new LoopController(context, this.store, onSaveError);
		this.subtitles = new SubtitleSession(context, this, onSubtitleNotice);
		this.queue = findQueue(context, request.queueId);
		this.loader = new VideoLoader(context, this.store, {
			createEngine: (kind) => this.createEngine(kind),
			getAudioPreference: () => this.getAudioPreference(),
			onSnapshot: (snapshot, previousSnapshot) => this.handleSnapshot(snapshot, previousSnapshot),
			recordPlayback: (video) =>
				recordPlayback(context, video, onSaveError, () => !isActiveLoop(this.getSnapshot().loop)),
		});
	}

	/** Plays the request. A failure is reported through `error`. */
	async start(): Promise<void> {
		try {
			const { settings, target, resolution } = await takeFirstVideo(this.context, this.request);
			this.settings = settings;
			await this.playEntry(target.entry, target, resolution);
		} catch (error) {
			this.store.update({ error, isResolving: false });
		}
	}

	async playEntry(
		entry: MediaEntry,
		options: Partial<LoadTarget> = {},
		resolution?: Promise<ResolvedTarget>,
	): Promise<void> {
		if (this.isClosed) {
			return;
		}
		const preferredKind = this.chosenEngineKind ?? this.settings.defaultPlayer;
		const engineKind = isOnDevice(entry) ? preferredKind : "system";
		const isAutoplayEnabled = this.queue !== undefined || this.settings.autoplayNextEpisode;
		this.store.update({ isAutoplayEnabled });
		await this.loader.load({ entry, engineKind, isPaused: false, ...options }, resolution);

		const adjacentEntries = await findAdjacentEntries(this.context, entry.item, this.queue);
		if (entry === this.getSnapshot().requestedEntry) {
			this.store.update(adjacentEntries);
		}
	}

	retry(): Promise<void> {
		return this.getSnapshot().requestedEntry
			? this.loader.reload({ bestDelivery: undefined })
			: this.start();
	}

	switchEngine(engineKind: EngineKind): Promise<void> {
		this.chosenEngineKind = engineKind;
		return this.loader.reload({ engineKind });
	}

	selectVersion(versionId: string): Promise<void> {
		return this.loader.reload({
			versionId,
			audioTrackId: undefined,
			burnedSubtitleId: undefined,
			bestDelivery: undefined,
		});
	}

	setBurnedSubtitles(burnedSubtitleId: string | undefined): Promise<void> {
		const versionId = this.getSnapshot().video?.stream.session?.versionId;
		return this.loader.reload({ versionId, burnedSubtitleId });
	}

	/** `track` is one of the server's tracks if the stream has a session, else one of the engine's. */
	async selectAudioTrack(track: MediaTrack): Promise<void> {
		const { video } = this.getSnapshot();
		this.chosenAudioTrack = track;
		if (video?.stream.session) {
			await this.loader.reload({
				versionId: video.stream.session.versionId,
				audioTrackId: track.id,
			});
		} else {
			video?.engine.selectAudioTrack(track.id);
		}
	}

	/** Stops playback at the end of the current video. */
	cancelAutoplay(): void {
		this.store.update({ isAutoplayEnabled: false });
	}

	setSleepTimer(duration: SleepDuration | null): void {
		this.store.update({ sleepTimer: duration === null ? null : createSleepTimer(duration) });
	}

	flushProgress(): void {
		this.loader.flushProgress();
	}

	close(): void {
		this.isClosed = true;
		this.loop.release();
		this.loader.release();
		this.subtitles.reset();
	}

	private createEngine(kind: EngineKind): PlaybackEngine {
		return kind === "compat"
			? this.context.createCompatEngine()
			: this.context.createSystemEngine({
					allowsPictureInPicture: true,
					playsInBackground: this.settings.backgroundAudio,
				});
	}

	private getAudioPreference(): TrackPreference | null {
		return this.chosenAudioTrack ?? createLanguagePreference(this.settings.preferredAudioLanguage);
	}

	private handleSnapshot(snapshot: PlaybackSnapshot, previousSnapshot: PlaybackSnapshot): void {
		const { sleepTimer, video } = this.getSnapshot();
		if (sleepTimer && isPastDeadline(sleepTimer)) {
			this.setSleepTimer(null);
			// A deadline that passed during a pause must not undo the viewer's next Play.
			if (!previousSnapshot.isPaused) {
				video?.engine.pause();
			}
		} else if (snapshot.status === "ended" && previousSnapshot.status !== "ended") {
			this.handleEnd();
		}
	}

	private handleEnd(): void {
		const state = this.getSnapshot();
		const autoplayEntry = getAutoplayEntry(state);
		if (autoplayEntry) {
			void this.playEntry(autoplayEntry);
		} else if (state.sleepTimer?.duration === "endOfVideo") {
			this.setSleepTimer(null);
		}
	}
}
