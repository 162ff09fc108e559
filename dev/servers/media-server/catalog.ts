import type { LongVideo } from "../../sample-library/catalog";

export type Product = "jellyfin" | "emby";

export interface CatalogAudioTrack {
	codec: string;
	language: string;
	channelCount: number;
}

export interface CatalogSubtitleTrack {
	codec: string;
	language: string;
	title?: string;
	file: Uint8Array<ArrayBuffer>;
}

/** The formats are what the server declares. Whatever they are, it sends the file at `samplePath`. */
export interface CatalogVersion {
	id: string;
	name: string;
	container: string;
	videoCodec: string;
	width: number;
	height: number;
	/** Their stream indexes start at 1, after the video. */
	audioTracks: CatalogAudioTrack[];
	subtitleTracks?: CatalogSubtitleTrack[];
	fonts?: { fileName: string; file: Uint8Array<ArrayBuffer> }[];
	samplePath: string;
	sizeBytes: number;
	/** The HLS playlist that stands for every conversion. Without it, the server offers none. */
	playlistPath?: string;
	/** Makes the version a STRM file with this content. Its streams deliver `samplePath`. */
	strmUrl?: string;
}

export interface CatalogItem {
	id: string;
	type: "CollectionFolder" | "Folder" | "PhotoAlbum" | "Movie" | "Series" | "Episode" | "Video";
	name: string;
	/** Absent for a library. */
	parent?: CatalogItem;
	collectionType?: string;
	/** Increment it when another field changes. */
	etag: number;
	year?: number;
	overview?: string;
	primaryImagePath?: string;
	backdropImagePath?: string;
	season?: number;
	episode?: number;
	durationSec?: number;
	/** Supplies chapters, markers and time thumbnails. */
	longVideo?: LongVideo;
	/** An episode without any is a missing episode. */
	versions: CatalogVersion[];
	/** Replaces fields of the response, to simulate a malformed item. */
	dtoOverrides?: object;
}

export type NewCatalogItem = Omit<CatalogItem, "id" | "etag" | "versions"> & {
	versions?: Omit<CatalogVersion, "id">[];
};

/** The items of one stand-in server, with identifiers in the form of its product. */
export class Catalog {
	readonly itemsById = new Map<string, CatalogItem>();
	private idCount = 0;

	constructor(private readonly product: Product) {}

	addItem({ versions = [], ...fields }: NewCatalogItem): CatalogItem {
		const id = this.createId();
		const item: CatalogItem = {
			...fields,
			id,
			etag: 1,
			versions: versions.map((version, index) => {
				const versionId = index === 0 ? id : this.createId();
				return { ...version, id: this.product === "emby" ? `mediasource_${versionId}` : versionId };
			}),
		};
		this.itemsById.set(id, item);
		return item;
	}

	/** Returns the library's directory on disk, which is the parent of its top-level items. */
	addLibrary(name: string, collectionType?: string): CatalogItem {
		const library = this.addItem({ type: "CollectionFolder", name, collectionType });
		return this.addItem({ type: "Folder", name: name.toLowerCase(), parent: library });
	}

	getItemByName(name: string): CatalogItem {
		const item = [...this.itemsById.values()].find((candidate) => candidate.name === name);
		if (!item) {
			throw new Error(`No catalog item has name=${name}`);
		}
		return item;
	}

	private createId(): string {
		this.idCount += 1;
		return this.product === "emby"
			? String(this.idCount)
			: this.idCount.toString(16).padStart(32, "0");
	}
}
