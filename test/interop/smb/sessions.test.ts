import { hash, randomBytes } from "node:crypto";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it } from "vitest";
import { readAndClose } from "~/services/range-reader";
import { GUEST_ACCESS, type SmbShare } from "~/services/smb-share";
import type { TcpTransport } from "~/services/tcp-transport";
import { createSmbFileTree } from "~/sources/smb/smb-file-tree";
import { nodeSmbPlatform } from "~test/fakes/node-smb-platform";
import { createSharedDirectory, openTestShare, startTestSamba } from "./samba-fixtures";

const FILE_CONTENT = randomBytes(3 * 1024 * 1024 + 17);
const FILE_HASH = hash("sha256", FILE_CONTENT);

const sharedDirectory = createSharedDirectory();
writeFileSync(join(sharedDirectory, "film.mkv"), FILE_CONTENT);

function readFileHash(share: SmbShare): Promise<string> {
	return readAndClose(share.openReader("film.mkv"), async (reader) =>
		hash("sha256", await reader.readRange(0, reader.sizeBytes)),
	);
}

/** Flips one bit in every chunk that is larger than a handshake message. */
const corruptingTransport: TcpTransport = {
	...nodeSmbPlatform.tcp,
	async connect(host, port, timeoutMs) {
		const socket = await nodeSmbPlatform.tcp.connect(host, port, timeoutMs);
		const corruptChunk = (chunk: Uint8Array): Uint8Array =>
			chunk.length > 4096 ? chunk.with(-1, Number(chunk.at(-1)) ^ 1) : chunk;
		return {
			...socket,
			onData: (listener) => socket.onData((chunk) => listener(corruptChunk(chunk))),
		};
	},
};

describe("an SMB session with Samba", () => {
	it.each([
		"server max protocol = SMB3_00",
		"server max protocol = SMB3_02",
		"server smb3 encryption algorithms = AES-128-GCM",
		"server smb3 encryption algorithms = AES-128-CCM",
		"server smb3 encryption algorithms = AES-256-GCM",
		"server smb3 encryption algorithms = AES-256-CCM",
		"server smb encrypt = required",
	])("reads an encrypted share with %s", async (option) => {
		const server = await startTestSamba(sharedDirectory, option);

		expect(await readFileHash(openTestShare(server, { shareName: "encrypted" }))).toBe(FILE_HASH);
	});

	it.each(["smb2 max credits = 3", "smb2 max read = 65536"])(
		"reads within the limit %s",
		async (option) => {
			const server = await startTestSamba(sharedDirectory, option);

			expect(await readFileHash(openTestShare(server))).toBe(FILE_HASH);
		},
	);

	it.each(["map to guest = never", "map to guest = bad user", "server max protocol = SMB2_10"])(
		"reads as a guest with %s",
		async (option) => {
			const server = await startTestSamba(sharedDirectory, option);

			expect(
				await readFileHash(openTestShare(server, { ...GUEST_ACCESS, shareName: "public" })),
			).toBe(FILE_HASH);
		},
	);

	it.each(["media", "encrypted"])("detects corrupted data on the share %s", async (shareName) => {
		const { location, credentials } = await startTestSamba(sharedDirectory);
		const platform = { ...nodeSmbPlatform, tcp: corruptingTransport };
		const share = createSmbFileTree(platform, { ...location, shareName }, credentials);

		await expect(readFileHash(share)).rejects.toThrow(/invalid signature|failed decryption/);
	});

	it("authenticates with a domain", async () => {
		const server = await startTestSamba(sharedDirectory, "workgroup = HOME");

		expect(await readFileHash(openTestShare(server, { domain: "Home" }))).toBe(FILE_HASH);
	});
});

describe("a refused SMB session", () => {
	it.each([
		["a wrong password", { password: "wrong" }, "auth_failed"],
		["a missing share", { shareName: "missing" }, "share_not_found"],
		["a pipe share", { shareName: "IPC$" }, "share_not_found"],
		["a missing directory", { directory: "missing" }, "not_found"],
		["a guest on a private share", GUEST_ACCESS, "forbidden"],
	])("reports %s", async (_description, overrides, code) => {
		const share = openTestShare(await startTestSamba(sharedDirectory), overrides);

		await expect(share.listDirectory("")).rejects.toMatchObject({ code });
	});

	it("reports an unknown user that the server maps to a guest", async () => {
		const server = await startTestSamba(sharedDirectory, "map to guest = bad user");
		const share = openTestShare(server, { username: "mistyped", shareName: "public" });

		await expect(share.listDirectory("")).rejects.toMatchObject({ code: "auth_failed" });
	});

	it.each(["NT1", "SMB2_02"])("reports a server whose newest dialect is %s", async (dialect) => {
		const server = await startTestSamba(
			sharedDirectory,
			"server min protocol = NT1",
			`server max protocol = ${dialect}`,
		);

		await expect(openTestShare(server).listDirectory("")).rejects.toMatchObject({
			code: "outdated_smb",
		});
	});
});
