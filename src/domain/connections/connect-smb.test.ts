import { describe, expect, it } from "vitest";
import { createTestContext } from "~test/factories/context";
import { createSmbRequest } from "~test/factories/smb";
import { closeSourceClient } from "../sources/source-clients";
import { syncSource } from "../sync/sync-source";
import { connectSmb } from "./connect-smb";

describe("connectSmb", () => {
	it("saves a UNC address as an smb URL named after its directory", async () => {
		const context = await createTestContext();

		const source = await connectSmb(
			context,
			createSmbRequest({ address: "\\\\nas.test\\Media\\My Films" }),
		);

		expect(source).toMatchObject({
			type: "smb",
			name: "My Films",
			baseUrl: "smb://nas.test/Media/My%20Films",
		});
	});

	it("stores the password only in the keychain", async () => {
		const context = await createTestContext();

		const source = await connectSmb(
			context,
			createSmbRequest({ address: "smb://sam:secret@nas.test/Media", password: "" }),
		);

		expect(JSON.stringify(source)).not.toContain("secret");
		expect(await context.secureStore.getSecret(`source.${source.id}`)).toBe("secret");
	});

	it.each([{ username: "HOME\\sam" }, { username: "sam", domain: "HOME" }])(
		"syncs with the domain of %j",
		async (account) => {
			const context = await createTestContext();
			const source = await connectSmb(
				context,
				createSmbRequest({ ...account, password: "pässword" }),
			);

			await syncSource(context, source.id);

			expect(context.smbServer.shares.at(-1)?.credentials).toEqual({
				username: "sam",
				domain: "HOME",
				password: "pässword",
			});
		},
	);

	it("ignores typed credentials for a guest", async () => {
		const context = await createTestContext();

		await connectSmb(context, createSmbRequest({ access: "guest" }));

		expect(context.smbServer.shares[0]?.credentials).toEqual({
			username: "",
			domain: "",
			password: "",
		});
	});

	it.each([
		[{ sharePath: "" }, "share_required"],
		[{ username: "" }, "username_required"],
	])("rejects %j with %s", async (overrides, code) => {
		const context = await createTestContext();

		await expect(connectSmb(context, createSmbRequest(overrides))).rejects.toMatchObject({ code });
	});

	it.each([
		["not_found", "account", "directory_not_found"],
		["auth_failed", "account", "auth_failed"],
		["auth_failed", "guest", "guest_refused"],
		["forbidden", "guest", "guest_refused"],
	] as const)("reports %s with %s access as %s", async (serverCode, access, code) => {
		const context = await createTestContext();
		context.smbServer.files.errorCodesByPath.set("", serverCode);

		await expect(connectSmb(context, createSmbRequest({ access }))).rejects.toMatchObject({ code });
	});

	it("asks for the password again when the host changes", async () => {
		const context = await createTestContext();
		const source = await connectSmb(context, createSmbRequest());

		const edit = connectSmb(
			context,
			createSmbRequest({ source, address: "other.test", password: "" }),
		);

		await expect(edit).rejects.toMatchObject({ code: "password_required" });
	});

	it("leaves no share open after the source's client closes", async () => {
		const context = await createTestContext();
		const source = await connectSmb(context, createSmbRequest());
		await syncSource(context, source.id);

		closeSourceClient(context, source.id);

		expect(context.smbServer.shares.map((share) => share.isOpen())).toEqual([false, false]);
	});
});
