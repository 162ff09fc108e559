import PQueue from "p-queue";

const IMAGE_CONCURRENCY = 4;
/** Phones have few hardware decoders, and playback needs one of them. */
const PREVIEW_CONCURRENCY = 2;
const IDLE_CONCURRENCY = 2;
/** The Swipe Feed shows previews while it plays, so artwork slows down instead of stopping. */
const CONCURRENCY_DURING_PLAYBACK = 1;
/** The system's frame extractors have no timeout, so a stalled stream would hold its slot for ever. */
const PREVIEW_TIMEOUT_MS = 30_000;

/** Bounds the work that competes with playback for the network and the decoders. */
export class WorkQueues {
	private readonly imageQueue = new PQueue({ concurrency: IMAGE_CONCURRENCY });
	private readonly previewQueue = new PQueue({
		concurrency: PREVIEW_CONCURRENCY,
		timeout: PREVIEW_TIMEOUT_MS,
	});
	private readonly idleQueue = new PQueue({ concurrency: IDLE_CONCURRENCY });
	private playbackCount = 0;

	runImageRequest<Result>(task: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
		return this.imageQueue.add(task, { signal });
	}

	/** Aborting `signal` drops a queued task. A running one keeps its slot, because decoding cannot be cancelled. */
	runPreview(task: () => Promise<void>, signal?: AbortSignal): Promise<void> {
		return this.previewQueue.add(() => {
			signal?.throwIfAborted();
			return task();
		});
	}

	/** Runs `task` once nothing is playing and no visible tile is waiting for its preview. */
	async runWhenIdle<Result>(task: () => Promise<Result>, signal: AbortSignal): Promise<Result> {
		await this.previewQueue.onIdle();
		return this.idleQueue.add(task, { signal });
	}

	/** Gives playback priority until the returned function is called. Calls may overlap. */
	yieldToPlayback(): () => void {
		this.setPlaybackCount(this.playbackCount + 1);
		return () => this.setPlaybackCount(this.playbackCount - 1);
	}

	private setPlaybackCount(playbackCount: number): void {
		this.playbackCount = playbackCount;
		const isPlaying = playbackCount > 0;
		this.imageQueue.concurrency = isPlaying ? CONCURRENCY_DURING_PLAYBACK : IMAGE_CONCURRENCY;
		this.previewQueue.concurrency = isPlaying ? CONCURRENCY_DURING_PLAYBACK : PREVIEW_CONCURRENCY;
		if (isPlaying) {
			this.idleQueue.pause();
		} else {
			this.idleQueue.start();
		}
	}
}
