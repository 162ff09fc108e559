import type { Queryable } from "~/database/database";
import { getSettings } from "~/database/settings-repository";
import type { PlayOrder } from "~/models/browse-scope";
import { createObservableStore } from "~/services/observable-store";
import type { AppContext } from "../app-context";
import { createLanguagePreference, type TrackPreference } from "../playback/track-matching";
import { getLastPositionSec } from "./clip-progress";
import { createPageSequence, type FeedPage, type PageSequence } from "./page-sequence";
import { type FeedSlot, PlayerPool } from "./player-pool";

export interface FeedRequest {
	firstId: string;
	playOrder: PlayOrder;
	/** Lists the clips of the scope in its sort order. */
	listClipIds(database: Queryable): Promise<string[]>;
}

interface FeedState {
	/** 0 for the first clip played, and negative for the clips before it. */
	pageIndex: number;
	slots: FeedSlot[];
	/** Null until the scope has been listed. */
	clipCount: number | null;
}

/** The state of one open Swipe Feed: its pages, and the players of the three nearest ones. */
export class FeedSession {
	private readonly store = createObservableStore<FeedState>({
		pageIndex: 0,
		slots: [],
		clipCount: null,
	});
	private readonly pool: PlayerPool;
	private playOrder: PlayOrder;
	private clipIds: string[] | null = null;
	private sequence: PageSequence;
	/** The page index of the sequence's offset 0. */
	private originIndex = 0;
	private audioPreference: TrackPreference | null = null;
	/** Identifies the latest `start` call. Null while the session is stopped. */
	private runId: symbol | null = null;
	private hasPlayed = false;

	readonly getSnapshot = this.store.getSnapshot;
	readonly subscribe = this.store.subscribe;

	constructor(
		private readonly context: AppContext,
		private readonly request: FeedRequest,
		private readonly onError: (error: unknown) => void,
	) {
		const firstPage: FeedPage = { type: "clip", mediaId: request.firstId, clipIndex: 0 };
		this.sequence = { getPage: (offset) => (offset === 0 ? firstPage : null) };
		this.playOrder = request.playOrder;
		this.pool = new PlayerPool(context, {
			getAudioPreference: () => this.audioPreference,
			onEnd: () => this.showPage(this.getSnapshot().pageIndex + 1),
			onError,
		});
		this.publishPage(0);
	}

	/** Plays the current clip. After `stop`, it continues from the position that was saved last. */
	async start(): Promise<void> {
		const runId = Symbol();
		this.runId = runId;
		// A Player that is closing queues its last save during this read, before the position is read.
		const settings = await getSettings(this.context.database).catch(this.onError);
		this.audioPreference = createLanguagePreference(settings?.preferredAudioLanguage ?? null);
		const mediaId = this.getCurrentId();
		const positionSec =
			this.hasPlayed && mediaId ? await getLastPositionSec(this.context, mediaId) : undefined;
		if (runId !== this.runId) {
			return;
		}
		this.hasPlayed = true;
		await this.loadPlayers(positionSec);
		// Listing a large scope occupies the database, so the first clip is resolved before it.
		if (this.clipIds === null) {
			await this.loadClipIds();
		}
	}

	/** Saves the position and releases every engine. */
	stop(): void {
		this.runId = null;
		this.pool.releaseEngines();
		this.publishPage(this.getSnapshot().pageIndex);
	}

	pause(): void {
		this.pool.pause();
	}

	/** Does nothing if the feed has no page at `pageIndex`. */
	showPage(pageIndex: number): void {
		if (this.getPage(pageIndex)) {
			this.publishPage(pageIndex);
			this.loadPlayers().catch(this.onError);
		}
	}

	/** Reorders the other pages. The current clip keeps playing. */
	setPlayOrder(playOrder: PlayOrder): void {
		this.playOrder = playOrder;
		this.startSequence(this.getCurrentId());
	}

	/** Replaces the end page with the first clip of the sort order. */
	restart(): void {
		this.startSequence(this.clipIds?.[0]);
	}

	private async loadClipIds(): Promise<void> {
		const { firstId, listClipIds } = this.request;
		const clipIds = await listClipIds(this.context.database);
		this.clipIds = clipIds.includes(firstId) ? clipIds : [firstId, ...clipIds];
		this.startSequence(this.getCurrentId());
	}

	private startSequence(firstId: string | undefined): void {
		if (this.clipIds && firstId) {
			this.sequence = createPageSequence(this.clipIds, firstId, this.playOrder);
			this.originIndex = this.getSnapshot().pageIndex;
			this.showPage(this.originIndex);
		}
	}

	private getPage(pageIndex: number): FeedPage | null {
		return this.sequence.getPage(pageIndex - this.originIndex);
	}

	private getCurrentId(): string | undefined {
		const page = this.getPage(this.getSnapshot().pageIndex);
		return page?.type === "clip" ? page.mediaId : undefined;
	}

	private publishPage(pageIndex: number): void {
		const slots = this.pool.getSlots(pageIndex, (index) => this.getPage(index));
		this.store.update({ pageIndex, slots, clipCount: this.clipIds?.length ?? null });
	}

	private async loadPlayers(startPositionSec?: number): Promise<void> {
		const { slots, pageIndex } = this.getSnapshot();
		if (this.runId) {
			await this.pool.loadSlots(slots, pageIndex, startPositionSec);
		}
	}
}
