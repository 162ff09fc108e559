import { describe, expect, it } from "vitest";
import { createTestContext } from "~test/factories/context";
import { DEFAULT_SETTINGS, getSettings, updateSettings } from "./settings-repository";

describe("updateSettings", () => {
	it("keeps the fields that it does not change", async () => {
		const { database } = await createTestContext();
		await updateSettings(database, { introSec: 85 });

		await updateSettings(database, { outroSec: 30 });

		expect(await getSettings(database)).toMatchObject({
			...DEFAULT_SETTINGS,
			introSec: 85,
			outroSec: 30,
		});
	});
});
