import { describe, expect, it } from "vitest";
import { getSource, listSources } from "~/database/source-repository";
import { addMediaServer, mountMediaServer, PRODUCTS } from "~test/factories/media-servers";
import { saveProgress } from "../playback/save-progress";
import { removeSource } from "../sources/remove-source";
import { syncAllSources } from "../sync/automatic-sync";
import { connectMediaServer } from "./connect-media-server";

describe.each(PRODUCTS)("connectMediaServer with %s", (product) => {
	it("keeps only the token in the keychain", async () => {
		const { context, state } = await addMediaServer(product);

		expect([...context.secureStore.secrets.values()]).toEqual([...state.deviceIdByToken.keys()]);
	});

	it.each(["", " pässword 密码 ", 'quote"back\\slash'])(
		"accepts the password %j",
		async (password) => {
			const { context, state, values } = await mountMediaServer(product);
			state.login.password = password;

			const source = await connectMediaServer(context, { ...values, password });

			expect(source.status).toBe("ok");
		},
	);

	it("signs in from a device whose name has quotes and CJK characters", async () => {
		const { context, values } = await mountMediaServer(product);
		context.deviceInfo.modelName = '小米 "Pro", 5G';

		const source = await connectMediaServer(context, values);

		expect(source.status).toBe("ok");
	});

	it("saves no source after a wrong password", async () => {
		const { context, values } = await mountMediaServer(product);

		await expect(
			connectMediaServer(context, { ...values, password: "wrong" }),
		).rejects.toMatchObject({ code: "auth_failed" });

		expect(await listSources(context.database)).toEqual([]);
	});

	it("distinguishes a blocked account from a wrong password", async () => {
		const { context, state, values } = await mountMediaServer(product);
		state.policy.canSignIn = false;

		await expect(connectMediaServer(context, values)).rejects.toMatchObject({
			code: "sign_in_blocked",
		});
	});

	it("keeps the history when signing in again after the token was revoked", async () => {
		const { context, state, values, source, getEntry } = await addMediaServer(product);
		const { item } = await getEntry("The Keeper");
		state.deviceIdByToken.clear();
		await syncAllSources(context);
		await saveProgress(context, item, { positionSec: 1500, durationSec: 6000 });

		await connectMediaServer(context, {
			...values,
			source: await getSource(context.database, source.id),
		});
		await syncAllSources(context);

		expect(await getEntry("The Keeper")).toMatchObject({
			item: { id: item.id },
			source: { status: "ok" },
			playbackState: { positionSec: 1500, syncPending: false },
		});
	});

	it("keeps the token when an edit leaves the password blank", async () => {
		const { context, state, values, source } = await addMediaServer(product);
		const tokens = [...state.deviceIdByToken.keys()];

		await connectMediaServer(context, { ...values, source, password: "", name: "Den" });

		expect([...context.secureStore.secrets.values()]).toEqual(tokens);
	});

	it("does not reuse the token when an edit changes the host", async () => {
		const { context, app, values, source } = await addMediaServer(product);
		const address = "http://other.local:8096";
		context.network.mountServer(address, app.fetch);

		const result = connectMediaServer(context, { ...values, source, address, password: "" });

		await expect(result).rejects.toMatchObject({ code: "password_required" });
	});

	it("keeps both tokens valid when the same account is added twice", async () => {
		const { context, state, values } = await addMediaServer(product);

		await connectMediaServer(context, values);

		expect(state.deviceIdByToken.size).toBe(2);
	});

	it("signs out when the source is removed", async () => {
		const { context, state, source } = await addMediaServer(product);

		await removeSource(context, source.id);

		expect(state.deviceIdByToken.size).toBe(0);
	});
});
