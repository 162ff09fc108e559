import { hash, randomBytes } from "node:crypto";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it } from "vitest";
import { readAndClose } from "~/services/range-reader";
import type { SmbShare } from "~/services/smb-share";
import { createSharedDirectory, openTestShare, startTestSamba } from "./samba-fixtures";

const GUEST = { username: "", password: "" };
const FILE_CONTENT = randomBytes(3 * 1024 * 1024 + 17);
const FILE_HASH = hash("sha256", FILE_CONTENT);

const sharedDirectory = createSharedDirectory();
writeFileSync(join(sharedDirectory, "film.mkv"), FILE_CONTENT);

function readFileHash(share: SmbShare): Promise<string> {
	return readAndClose(share.openReader("film.mkv"), async (reader) =>
		hash("sha256", await reader.readRange(0, reader.sizeBytes)),
	);
}

describe("an SMB session with Samba", () => {
	it.each(["SMB2_10", "SMB3_00", "SMB3_02", "SMB3_11"])(
		"reads with mandatory signing on %s",
		async (dialect) => {
			const server = await startTestSamba(
				sharedDirectory,
				"server signing = mandatory",
				`server min protocol = ${dialect}`,
				`server max protocol = ${dialect}`,
			);

			expect(await readFileHash(openTestShare(server))).toBe(FILE_HASH);
		},
	);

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

			expect(await readFileHash(openTestShare(server, { ...GUEST, shareName: "public" }))).toBe(
				FILE_HASH,
			);
		},
	);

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
		["a guest on a private share", GUEST, "forbidden"],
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
