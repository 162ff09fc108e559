import type { ReactNode } from "react";
import { AppState, Platform } from "react-native";
import type { VLCPlayerCallbackProps } from "react-native-vlc-media-player";
import { createEngineStore } from "~/services/engine-store";
import { createObservableStore } from "~/services/observable-store";
import type { LoadRequest, PlaybackEngine, VideoSurfaceProps } from "~/services/playback-engine";
import { folderAccessModule } from "../folder-access-module";
import { VlcSurface, type VlcViewState } from "./vlc-surface";
import { convertVideoInfo } from "./vlc-video-info";

/** iOS emits no event when libVLC enters its error state. */
const LOAD_TIMEOUT_MS = 15_000;
/** React sends a prop only when it changes, so a repeated seek target is altered by this fraction. */
const SEEK_EPSILON = 1e-9;
const CLOSED_VIEW = { uri: null, isStarted: false, seekFraction: undefined };

/** The compatibility player. libVLC lives in the view, so it loads only while `VideoSurface` is mounted. */
export class VlcEngine implements PlaybackEngine {
	private readonly store = createEngineStore();
	private readonly viewStore = createObservableStore<VlcViewState>({ ...CLOSED_VIEW, viewKey: 0 });
	private streamUrl = "";
	private descriptor: number | null = null;
	private loadTimer: ReturnType<typeof setTimeout> | undefined;
	private isReleased = false;

	// On iOS the library keeps playing in the background, where it offers no controls.
	private readonly appStateSubscription = AppState.addEventListener("change", (appState) => {
		if (appState === "background") {
			this.pause();
		}
	});

	private readonly callbacks: VLCPlayerCallbackProps = {
		onLoad: (info) => this.store.update(convertVideoInfo(info)),
		onProgress: ({ currentTime, duration }) =>
			this.handleProgress(currentTime / 1000, duration / 1000),
		onPaused: () => this.handlePauseChange(true),
		onPlaying: () => this.handlePauseChange(false),
		onEnd: () => this.handleEnd(),
		onError: () => this.handleFailure(),
	};

	readonly capabilities = { pictureInPicture: false, casting: false };
	readonly getSnapshot = this.store.getSnapshot;
	readonly subscribe = this.store.subscribe;
	readonly VideoSurface = (props: VideoSurfaceProps): ReactNode => (
		<VlcSurface
			{...props}
			playbackStore={this.store}
			viewStore={this.viewStore}
			callbacks={this.callbacks}
		/>
	);

	load(request: LoadRequest): void {
		this.streamUrl = request.stream.url;
		this.store.beginLoad(request);
		this.openView();
	}

	play(): void {
		this.store.update({ isPaused: false });
	}

	pause(): void {
		this.store.update({ isPaused: true });
	}

	seek(positionSec: number): void {
		const { status, durationSec } = this.getSnapshot();
		if (status === "ended") {
			this.store.update({ status: "loading", positionSec });
			this.openView();
			return;
		}
		this.store.beginSeek(positionSec);
		const { isStarted, seekFraction } = this.viewStore.getSnapshot();
		if (isStarted && durationSec !== null) {
			const fraction = Math.min(1, positionSec / durationSec);
			this.viewStore.update({
				seekFraction: fraction === seekFraction ? Math.abs(fraction - SEEK_EPSILON) : fraction,
			});
		}
	}

	setRate(rate: number): void {
		this.store.update({ rate });
	}

	setVolume(volume: number): void {
		this.store.update({ volume });
	}

	selectAudioTrack(audioTrackId: string): void {
		this.store.update({ audioTrackId });
	}

	selectSubtitleTrack(subtitleTrackId: string | null): void {
		this.store.update({ subtitleTrackId });
	}

	startPictureInPicture(): Promise<void> {
		return Promise.reject(new Error("VlcEngine has capabilities.pictureInPicture=false"));
	}

	release(): void {
		this.isReleased = true;
		this.appStateSubscription.remove();
		this.closeView();
	}

	private openView(): void {
		if (this.isReleased) {
			return;
		}
		this.closeView();
		this.loadTimer = setTimeout(() => this.handleFailure(), LOAD_TIMEOUT_MS);
		this.resolveViewUri().catch(() => this.handleFailure());
	}

	/** On Android the library passes `file://` and `content://` URIs to libVLC as paths, which fails. */
	private async resolveViewUri(): Promise<void> {
		if (Platform.OS !== "android") {
			this.viewStore.update({ uri: this.streamUrl });
			return;
		}
		const { viewKey } = this.viewStore.getSnapshot();
		const descriptor = await folderAccessModule.openDescriptor(this.streamUrl);
		if (viewKey === this.viewStore.getSnapshot().viewKey) {
			this.descriptor = descriptor;
			this.viewStore.update({ uri: `fd://${descriptor}` });
		} else {
			void folderAccessModule.closeDescriptor(descriptor);
		}
	}

	private closeView(): void {
		clearTimeout(this.loadTimer);
		this.viewStore.update({ ...CLOSED_VIEW, viewKey: this.viewStore.getSnapshot().viewKey + 1 });
		if (this.descriptor !== null) {
			// libVLC reads from its own duplicate of the descriptor.
			void folderAccessModule.closeDescriptor(this.descriptor);
			this.descriptor = null;
		}
	}

	/** The library has no start position: loading plays muted, seeks, and ends at the target. */
	private handleProgress(nativePositionSec: number, durationSec: number): void {
		const { status, isPaused, positionSec } = this.getSnapshot();
		if (durationSec > 0) {
			this.store.update({ durationSec });
		}
		if (status === "ready" && !isPaused) {
			this.store.reportPosition(nativePositionSec);
		} else if (status === "loading" && this.viewStore.getSnapshot().isStarted) {
			this.completeLoading(nativePositionSec);
		} else if (status === "loading" && nativePositionSec > 0) {
			this.viewStore.update({ isStarted: true });
			this.seek(positionSec);
		}
	}

	private completeLoading(nativePositionSec: number): void {
		if (this.store.isStalePosition(nativePositionSec)) {
			return;
		}
		clearTimeout(this.loadTimer);
		this.store.update({ status: "ready", hasFirstFrame: true });
		const { isPaused, positionSec } = this.getSnapshot();
		if (isPaused) {
			// libVLC has played past the target by up to one progress interval.
			this.seek(positionSec);
		}
	}

	private handlePauseChange(isPaused: boolean): void {
		if (this.getSnapshot().status === "ready") {
			this.store.update({ isPaused });
		}
	}

	private handleEnd(): void {
		// libVLC ends a file in which it finds no playable stream without reporting an error.
		if (this.getSnapshot().durationSec === null) {
			this.handleFailure();
		} else {
			clearTimeout(this.loadTimer);
			this.store.reportEnd();
		}
	}

	private handleFailure(): void {
		this.closeView();
		this.store.update({ status: "failed" });
	}
}
