import type { FileTree } from "./file-tree";

export interface SmbLocation {
	/** A host name or an IP address, without brackets. */
	host: string;
	port: number;
	shareName: string;
	/** The slash-separated path of the tree's root within the share; `""` for the whole share. */
	directory: string;
}

/** An empty `username` means guest access. */
export interface SmbCredentials {
	username: string;
	password: string;
	domain: string;
}

export const GUEST_ACCESS: SmbCredentials = { username: "", password: "", domain: "" };

export interface SmbShare extends FileTree {
	/** True until `close`; a lost connection is restored on demand. */
	isOpen(): boolean;
	close(): void;
}

/** Opens no connection: the share connects on its first operation. */
export type SmbShareOpener = (
	location: SmbLocation,
	credentials: SmbCredentials,
) => Promise<SmbShare>;
