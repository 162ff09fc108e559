import { AppError } from "~/models/app-error";
import type { MediaItem } from "~/models/media-item";
import type { SourceClient, SourceItem, SourcePage } from "~/services/source-client";
import type { StreamLocation } from "~/services/stream-location";

const PAGE_SIZE = 200;

/** Lists canned items. `mode` makes it hang or fail. */
export class FakeSourceClient implements SourceClient {
	mode: "normal" | "hanging" | "unreachable" | "refusing" = "normal";
	constructor(public items: SourceItem[]) {}

	async testConnection(): Promise<void> {
		if (this.mode === "hanging") {
			await new Promise(() => undefined);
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
