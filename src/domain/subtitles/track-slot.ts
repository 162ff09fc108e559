import type { WritableStore } from "~/services/observable-store";
import type { SubtitleTrack } from "~/services/subtitle-provider";
import type { AppContext } from "../app-context";
import type { LoadedVideo } from "../playback/session-state";
import { loadTrack } from "./load-track";
import type { SelectedTrack, SubtitleNotice, SubtitleState } from "./subtitle-state";
import { closeTrackContent } from "./track-content";
import type { TrackRole } from "./track-selection";

/** Loads the track of one role into the store, and cancels the load when another replaces it. */
export class TrackSlot {
	private controller = new AbortController();

	constructor(
		private readonly context: AppContext,
		private readonly store: WritableStore<SubtitleState>,
		private readonly role: TrackRole,
		private readonly onNotice: (notice: SubtitleNotice) => void,
	) {}

	/** Does nothing if `track` is already selected, unless its load has failed. */
	setTrack(video: LoadedVideo, track: SubtitleTrack | null): void {
		const selection = this.store.getSnapshot()[this.role];
		if (track?.id === selection?.track.id && !selection?.error) {
			return;
		}
		this.controller.abort();
		this.controller = new AbortController();
		this.setSelection(track && { track, content: null, isComplete: false, error: null });
		if (track?.renderer === "app") {
			void this.loadContent(video, track, this.controller.signal);
		}
	}

	clear(): void {
		this.controller.abort();
		this.setSelection(null);
	}

	private async loadContent(
		video: LoadedVideo,
		track: SubtitleTrack,
		signal: AbortSignal,
	): Promise<void> {
		try {
			for await (const { content, isComplete } of loadTrack(this.context, video, track, signal)) {
				if (signal.aborted) {
					closeTrackContent(content);
					return;
				}
				this.setSelection({ track, content, isComplete, error: null });
			}
		} catch (error) {
			if (!signal.aborted) {
				this.setSelection({ track, content: null, isComplete: false, error });
				this.onNotice({ kind: "trackFailed", track, error });
			}
		}
	}

	private setSelection(selection: SelectedTrack | null): void {
		const previousContent = this.store.getSnapshot()[this.role]?.content;
		this.store.update({ [this.role]: selection });
		closeTrackContent(previousContent);
	}
}
