/** `server_a` is Jellyfin and `server_b` is Emby. */
export type SourceType =
	"local_folder" | "imported" | "server_a" | "server_b" | "webdav" | "smb" | "link";

export type SourceStatus = "ok" | "auth_failed" | "unreachable";

export interface Source {
	id: string;
	type: SourceType;
	name: string;
	/** The name at creation, which stands for the name of the root directory. */
	initialName: string | null;
	baseUrl: string | null;
	username: string | null;
	serverUserId: string | null;
	keychainKey: string | null;
	folderBookmark: string | null;
	status: SourceStatus;
	lastSyncAt: Date | null;
}

export interface SourceSummary extends Source {
	videoCount: number;
}

interface SourceTraits {
	isRemote: boolean;
	hasLogin: boolean;
	/** What the app stores for each video that the user adds. Absent if the source is read-only. */
	ownedItemKind?: "copy" | "link";
}

const SOURCE_TRAITS: Record<SourceType, SourceTraits> = {
	local_folder: { isRemote: false, hasLogin: false },
	imported: { isRemote: false, hasLogin: false, ownedItemKind: "copy" },
	server_a: { isRemote: true, hasLogin: true },
	server_b: { isRemote: true, hasLogin: true },
	webdav: { isRemote: true, hasLogin: true },
	smb: { isRemote: true, hasLogin: true },
	link: { isRemote: true, hasLogin: false, ownedItemKind: "link" },
};

export function isRemoteSource({ type }: Pick<Source, "type">): boolean {
	return SOURCE_TRAITS[type].isRemote;
}

/** True if the source has an address and a sign-in that the user can change. */
export function hasSourceLogin({ type }: Pick<Source, "type">): boolean {
	return SOURCE_TRAITS[type].hasLogin;
}

export function getOwnedItemKind({ type }: Pick<Source, "type">): SourceTraits["ownedItemKind"] {
	return SOURCE_TRAITS[type].ownedItemKind;
}
