import { AppError } from "~/models/app-error";
import type { MediaItem } from "~/models/media-item";
import type { SourceClient, SourceItem, SourcePage } from "~/services/source-client";
import type { StreamLocation } from "~/services/stream-location";

const PAGE_SIZE = 200;
const SLOW_DELAY_MS = 10_000;

/** Lists canned items. `mode` makes it answer slowly or fail. */
export class FakeSourceClient implements SourceClient {
	mode: "normal" | "slow" | "unreachable" | "refusing" = "normal";
	items: SourceItem[];

	constructor(items: SourceItem[]) {
		this.items = items;
	}

	async testConnection(): Promise<void> {
		if (this.mode === "slow") {
			await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
		} else if (this.mode !== "normal") {
			throw new AppError(
				this.mode === "refusing" ? "auth_failed" : "unreachable",
				`mode=${this.mode}`,
			);
		}
	}

	async *listItems(): AsyncIterable<SourcePage> {
		let offset = 0;
		do {
			await this.testConnection();
			yield { items: this.items.slice(offset, offset + PAGE_SIZE) };
			offset += PAGE_SIZE;
		} while (offset < this.items.length);
	}

	async getStreamUrl(item: MediaItem): Promise<StreamLocation> {
		await this.testConnection();
		return { url: `fake://${item.id}` };
	}
}
