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

export function isRemoteSource({ type }: Pick<Source, "type">): boolean {
	return type !== "local_folder" && type !== "imported";
}

export interface SourceSummary extends Source {
	videoCount: number;
}
