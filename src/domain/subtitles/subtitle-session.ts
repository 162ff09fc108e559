import { type SubtitlePrefs, updateSubtitlePrefs } from "~/database/subtitle-repository";
import { clamp } from "~/formats/clamp";
import type { PickedFile } from "~/services/file-picker";
import { createObservableStore } from "~/services/observable-store";
import type { SubtitleTrack } from "~/services/subtitle-provider";
import type { AppContext } from "../app-context";
import { isOnDevice } from "../library/availability";
import { observeVideo } from "../playback/observe-video";
import { type EngineKind, isSameFile, type LoadedVideo } from "../playback/session-state";
import { type AddedTrack, addSubtitleFile, deleteAddedTrack } from "./added-tracks";
import { type BurnInHost, synchronizeBurnIn } from "./burn-in";
import { discoverSubtitles } from "./discover-subtitles";
import { findNativeTrack, synchronizeNativeTrack } from "./native-tracks";
import { INITIAL_SUBTITLE_STATE, MAX_OFFSET_MS, type SubtitleNotice } from "./subtitle-state";
import { canFillRole, createTrackChoice, TRACK_ROLES, type TrackRole } from "./track-selection";
import { TrackSlot } from "./track-slot";

interface PlaybackHost extends BurnInHost {
	switchEngine(engineKind: EngineKind): Promise<void>;
}

/** The subtitle tracks and offset of the video that `host` plays. Each change is saved for that video. */
export class SubtitleSession {
	private readonly store = createObservableStore(INITIAL_SUBTITLE_STATE);
	private readonly slots: Record<TrackRole, TrackSlot>;
	private video: LoadedVideo | null = null;
	private listingController = new AbortController();
	private hasReportedMissingFonts = false;

	readonly getSnapshot = this.store.getSnapshot;
	readonly subscribe = this.store.subscribe;

	constructor(
		private readonly context: AppContext,
		private readonly host: PlaybackHost,
		readonly showNotice: (notice: SubtitleNotice) => void,
	) {
		this.slots = {
			primary: new TrackSlot(context, this.store, "primary", showNotice),
			secondary: new TrackSlot(context, this.store, "secondary", showNotice),
		};
		observeVideo(host, (video) => this.attachVideo(video));
		synchronizeBurnIn(host, this.store, () => {
			showNotice({ kind: "burnInFailed" });
			this.slots.primary.clear();
		});
	}

	/** Lists the tracks and restores the saved state. */
	async loadTracks(): Promise<void> {
		const video = this.getVideo();
		this.listingController.abort();
		this.listingController = new AbortController();
		const { signal } = this.listingController;
		this.store.update({ isListing: true, listingError: null });
		try {
			const { selection, ...state } = await discoverSubtitles(this.context, video, signal);
			this.store.update({ ...state, isListing: false });
			for (const role of TRACK_ROLES) {
				this.slots[role].setTrack(video, selection[role]);
			}
		} catch (listingError) {
			if (!signal.aborted) {
				this.store.update({ listingError, isListing: false });
			}
		}
	}

	/** Null turns the role off. Choosing the track of the other role swaps the two. */
	selectTrack(role: TrackRole, track: SubtitleTrack | null): void {
		const video = this.getVideo();
		const state = this.getSnapshot();
		const otherRole = role === "primary" ? "secondary" : "primary";
		if (track && track.id === state[otherRole]?.track.id) {
			const replacedTrack = state[role]?.track;
			const canSwap = replacedTrack && canFillRole(replacedTrack, otherRole);
			this.slots[otherRole].setTrack(video, canSwap ? replacedTrack : null);
		}
		if (track && this.needsEngineSwitch(track)) {
			void this.host.switchEngine("compat");
		}
		this.slots[role].setTrack(video, track);

		const { primary, secondary } = this.getSnapshot();
		this.savePrefs({
			primaryTrack: createTrackChoice(primary?.track),
			secondaryTrack: createTrackChoice(secondary?.track),
			tracksChosenAt: new Date(),
		});
	}

	/** Adds `deltaMs` to the offset, which stays within ±10 s. */
	shiftOffset(deltaMs: number): void {
		const offsetMs = clamp(this.getSnapshot().offsetMs + deltaMs, -MAX_OFFSET_MS, MAX_OFFSET_MS);
		this.store.update({ offsetMs });
		this.savePrefs({ offsetMs });
	}

	/** Adds `files` to the video and selects the first valid one. Returns whether there was one. */
	async addFiles(role: TrackRole, files: PickedFile[]): Promise<boolean> {
		const { item } = this.getVideo().entry;
		const addedTracks: AddedTrack[] = [];
		for (const file of files) {
			try {
				addedTracks.push(await addSubtitleFile(this.context, item, file));
			} catch (error) {
				this.showNotice({ kind: "fileFailed", fileName: file.name, error });
			}
		}
		const [track] = addedTracks;
		if (!track || this.video?.entry.item.id !== item.id) {
			return false;
		}
		this.store.update({ tracks: [...addedTracks, ...this.getSnapshot().tracks] });
		this.selectTrack(canFillRole(track, role) ? role : "primary", track);
		return true;
	}

	async removeTrack(track: AddedTrack): Promise<void> {
		const role = TRACK_ROLES.find((role) => this.getSnapshot()[role]?.track.id === track.id);
		if (role) {
			this.selectTrack(role, null);
		}
		await deleteAddedTrack(this.context, track);
		this.store.update({ tracks: this.getSnapshot().tracks.filter(({ id }) => id !== track.id) });
	}

	/** Shows one notice per video. */
	reportMissingFonts(families: string[]): void {
		if (!this.hasReportedMissingFonts) {
			this.hasReportedMissingFonts = true;
			this.showNotice({ kind: "missingFonts", families });
		}
	}

	/** Cancels every request and returns to the initial state. */
	reset(): void {
		this.listingController.abort();
		this.video = null;
		this.hasReportedMissingFonts = false;
		for (const role of TRACK_ROLES) {
			this.slots[role].clear();
		}
		this.store.update(INITIAL_SUBTITLE_STATE);
	}

	/** The tracks stay loaded across a change of engine, audio track or delivery. */
	private attachVideo(video: LoadedVideo): () => void {
		if (this.video && !isSameFile(this.video, video)) {
			this.reset();
		}
		this.video = video;
		if (this.getSnapshot().isListing) {
			void this.loadTracks();
		}
		return synchronizeNativeTrack(video.engine, this.store, this.showNotice);
	}

	private needsEngineSwitch(track: SubtitleTrack): boolean {
		const { entry, engine, engineKind } = this.getVideo();
		return (
			track.renderer === "engine" &&
			engineKind === "system" &&
			isOnDevice(entry) &&
			!findNativeTrack(track, this.getSnapshot().tracks, engine.getSnapshot().subtitleTracks)
		);
	}

	private savePrefs(changes: Partial<SubtitlePrefs>): void {
		updateSubtitlePrefs(this.context.database, this.getVideo().entry.item.id, changes).catch(
			(error) => this.showNotice({ kind: "saveFailed", error }),
		);
	}

	private getVideo(): LoadedVideo {
		if (!this.video) {
			throw new Error("SubtitleSession has video=null");
		}
		return this.video;
	}
}
