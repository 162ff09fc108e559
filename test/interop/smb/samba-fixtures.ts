import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, onTestFinished } from "vitest";
import type { SmbCredentials, SmbLocation, SmbShare } from "~/services/smb-share";
import { createSmbFileTree } from "~/sources/smb/smb-file-tree";
import { nodeSmbPlatform } from "~test/fakes/node-smb-platform";
import { type SambaServer, startSamba } from "./samba-server";

/** Returns a directory that is deleted after the file's tests. */
export function createSharedDirectory(): string {
	const directory = mkdtempSync(join(tmpdir(), "smb-share-"));
	afterAll(() => rmSync(directory, { recursive: true }));
	return directory;
}

/** Starts a server that stops when the current test ends. */
export async function startTestSamba(
	sharedDirectory: string,
	...globalOptions: string[]
): Promise<SambaServer> {
	const server = await startSamba(sharedDirectory, globalOptions);
	onTestFinished(() => server.stop());
	return server;
}

/** Opens a share that closes when the current test ends. */
export function openTestShare(
	{ location, credentials }: SambaServer,
	overrides: Partial<SmbLocation & SmbCredentials> = {},
): SmbShare {
	const share = createSmbFileTree(
		nodeSmbPlatform,
		{ ...location, ...overrides },
		{ ...credentials, ...overrides },
	);
	onTestFinished(() => share.close());
	return share;
}
