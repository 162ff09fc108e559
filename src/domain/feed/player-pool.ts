import type { AppContext } from "../app-context";
import { ClipPlayer, type ClipPlayerDelegate } from "./clip-player";
import type { FeedPage } from "./page-sequence";

/** The previous, current and next page. */
const SLOT_COUNT = 3;

export interface FeedSlot {
	/** Identifies `player` and its surface while `pageIndex` changes. */
	slotIndex: number;
	pageIndex: number;
	/** Null beyond either end of the feed. */
	page: FeedPage | null;
	player: ClipPlayer;
}

/** Assigns three players to the pages around the current one. A swipe reloads only one of them. */
export class PlayerPool {
	private players: ClipPlayer[];
	private activePlayer: ClipPlayer | null = null;

	constructor(
		private readonly context: AppContext,
		private readonly delegate: ClipPlayerDelegate,
	) {
		this.players = this.createPlayers();
	}

	/** Page `n` always has the slot `n` modulo 3. */
	getSlots(currentIndex: number, getPage: (pageIndex: number) => FeedPage | null): FeedSlot[] {
		return this.players.map((player, slotIndex) => {
			const pageIndex =
				slotIndex + SLOT_COUNT * Math.round((currentIndex - slotIndex) / SLOT_COUNT);
			return { slotIndex, pageIndex, page: getPage(pageIndex), player };
		});
	}

	/** Plays the clip at `currentIndex` and preloads the other clips of `slots`. */
	async loadSlots(
		slots: FeedSlot[],
		currentIndex: number,
		startPositionSec?: number,
	): Promise<void> {
		const loads: Promise<void>[] = [];
		let currentPlayer: ClipPlayer | null = null;
		for (const { pageIndex, page, player } of slots) {
			if (page?.type === "clip" && pageIndex === currentIndex) {
				currentPlayer = player;
				loads.push(player.load(page.mediaId, startPositionSec));
			} else if (page?.type === "clip") {
				loads.push(player.load(page.mediaId));
			}
		}
		this.setActivePlayer(currentPlayer);
		await Promise.all(loads);
	}

	pause(): void {
		this.activePlayer?.pause();
	}

	/** Releases every engine. The next `loadSlots` creates new ones. */
	releaseEngines(): void {
		for (const player of this.players) {
			player.release();
		}
		this.activePlayer = null;
		this.players = this.createPlayers();
	}

	private createPlayers(): ClipPlayer[] {
		return Array.from({ length: SLOT_COUNT }, () => new ClipPlayer(this.context, this.delegate));
	}

	private setActivePlayer(player: ClipPlayer | null): void {
		if (player !== this.activePlayer) {
			this.activePlayer?.deactivate();
			this.activePlayer = player;
			player?.activate();
		}
	}
}
