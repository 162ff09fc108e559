import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it, onTestFinished } from "vitest";
import { connectSmb } from "~/domain/connections/connect-smb";
import { resolvePlayback } from "~/domain/playback/resolve-playback";
import { closeSourceClient } from "~/domain/sources/source-clients";
import { syncSource } from "~/domain/sync/sync-source";
import { createSmbFileTree } from "~/sources/smb/smb-file-tree";
import { createTestContext } from "~test/factories/context";
import { createSmbRequest } from "~test/factories/smb";
import { listStoredVideos } from "~test/factories/stored-items";
import { createFakeServices } from "~test/fakes/fake-services";
import { nodeSmbPlatform } from "~test/fakes/node-smb-platform";
import { createSharedDirectory, startTestSamba } from "./samba-fixtures";

const sharedDirectory = createSharedDirectory();
mkdirSync(join(sharedDirectory, "My Films/007"), { recursive: true });
writeFileSync(join(sharedDirectory, "My Films/007/The Span (2015).mkv"), "film content");

describe("a Samba share as a source", () => {
	it("streams a film that was synced from a typed UNC path", async () => {
		const { location, credentials } = await startTestSamba(sharedDirectory);
		const context = await createTestContext({
			...createFakeServices(),
			openSmbShare: async (...parameters) => createSmbFileTree(nodeSmbPlatform, ...parameters),
		});
		const address = `\\\\${location.host}:${location.port}\\media\\My Films`;
		const source = await connectSmb(context, createSmbRequest({ address, ...credentials }));
		onTestFinished(() => closeSourceClient(context, source.id));
		await syncSource(context, source.id);
		const [film] = await listStoredVideos(context);

		const { stream } = await resolvePlayback(context, { mediaId: String(film?.id) });

		expect(await (await fetch(stream.url)).text()).toBe("film content");
	});
});
