import { HTTPException } from "hono/http-exception";
import type { Login } from "../host-state";
import { Catalog, type CatalogItem, type Product } from "./catalog";

export const TICKS_PER_SECOND = 10_000_000;
export const USER_ID = "5f0c2b7e9a1d4c3b8e6f7a2d1c0b9e84";
export const SERVER_ID = "9d3e1a6c4b2f4e7d8c5a0b1f2e3d4c65";

export interface UserData {
	positionSec: number;
	isPlayed: boolean;
	lastPlayedAt: Date | null;
}

/** What a stand-in server knows. Tests change and inspect it directly. */
export class MediaServerState {
	readonly catalog: Catalog;
	readonly login: Login = { username: "family", password: "movie night" };
	readonly policy = {
		canSignIn: true,
		canConvert: true,
		canDownload: true,
		canWriteUserData: true,
		isQuickConnectEnabled: true,
	};
	readonly deviceIdByToken = new Map<string, string>();
	readonly quickConnectBySecret = new Map<string, { code: string; isApproved: boolean }>();
	/** The ids of the items that are playing, by `DeviceId`. */
	readonly activePlaybacks = new Map<string, string>();
	/** The conversions that a player has opened, by `PlaySessionId`. */
	readonly activeEncodings = new Map<string, { versionName: string; audioLanguage?: string }>();
	private readonly userDataByItemId = new Map<string, UserData>();

	constructor(
		readonly product: Product,
		readonly version: string,
	) {
		this.catalog = new Catalog(product);
	}

	/** Returns whether this is Jellyfin in `minVersion` or later. */
	isJellyfin(minVersion = "0"): boolean {
		return (
			this.product === "jellyfin" &&
			this.version.localeCompare(minVersion, "en", { numeric: true }) >= 0
		);
	}

	/** Fails the current request with 404 if there is no such item. */
	requireItem(itemId: string): CatalogItem {
		const item = this.catalog.itemsById.get(itemId);
		if (!item) {
			throw new HTTPException(404);
		}
		return item;
	}

	getUserData(item: CatalogItem): UserData {
		return (
			this.userDataByItemId.get(item.id) ?? { positionSec: 0, isPlayed: false, lastPlayedAt: null }
		);
	}

	updateUserData(item: CatalogItem, changes: Partial<UserData>): void {
		this.userDataByItemId.set(item.id, { ...this.getUserData(item), ...changes });
	}
}
