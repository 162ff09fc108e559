import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { GUEST_ACCESS } from "~/services/smb-share";
import { describeFileTreeContract, writeContractFiles } from "../file-tree-contract";
import { createSharedDirectory, openTestShare } from "./samba-fixtures";
import { type SambaServer, startSamba } from "./samba-server";

const sharedDirectory = createSharedDirectory();
writeContractFiles(sharedDirectory);

describe.each([
	{ title: "a guest", globalOptions: [], overrides: { ...GUEST_ACCESS, shareName: "public" } },
	{ title: "an encrypted share", globalOptions: [], overrides: { shareName: "encrypted" } },
	...["SMB2_10", "SMB3_00", "SMB3_02", "SMB3_11"].map((dialect) => ({
		title: `mandatory signing on ${dialect}`,
		globalOptions: [
			"server signing = mandatory",
			`server min protocol = ${dialect}`,
			`server max protocol = ${dialect}`,
		],
		overrides: {},
	})),
])("Samba with $title", ({ globalOptions, overrides }) => {
	let server: SambaServer;
	beforeAll(async () => {
		server = await startSamba(sharedDirectory, globalOptions);
	});
	afterAll(() => server.stop());

	describeFileTreeContract(() => openTestShare(server, overrides));

	it("uses a directory of the share as the root", async () => {
		const share = openTestShare(server, { ...overrides, directory: "videos" });

		expect(await share.listDirectory("")).toMatchObject([{ name: "video.mp4" }]);
	});
});
