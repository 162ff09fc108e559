import type { SmbCredentials, SmbLocation, SmbShare } from "~/services/smb-share";
import { MemoryFileTree } from "./memory-file-tree";

interface FakeSmbShare extends SmbShare {
	location: SmbLocation;
	credentials: SmbCredentials;
}

/** Every location serves `smbServer.files`, and `smbServer.shares` records each opened share. */
export function createFakeSmbServices() {
	const files = new MemoryFileTree();
	const shares: FakeSmbShare[] = [];

	async function openSmbShare(
		location: SmbLocation,
		credentials: SmbCredentials,
	): Promise<SmbShare> {
		let isOpen = true;
		const share: FakeSmbShare = {
			location,
			credentials,
			listDirectory: (path) => files.listDirectory(path),
			openReader: (path) => files.openReader(path),
			getStreamUrl: (path) => files.getStreamUrl(path),
			isOpen: () => isOpen,
			close() {
				isOpen = false;
			},
		};
		shares.push(share);
		return share;
	}

	return { openSmbShare, smbServer: { files, shares } };
}
