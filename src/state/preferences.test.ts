import { describe, expect, it } from "vitest";
import { createFakeServices } from "~test/fakes/fake-services";
import { appearanceAtom } from "./appearance";
import { createAtomStore } from "./preferences";

describe("createPreferenceAtom", () => {
	it("restores the saved value in a new store", async () => {
		const { preferenceStore } = createFakeServices();
		await (await createAtomStore(preferenceStore)).set(appearanceAtom, "dark");

		const store = await createAtomStore(preferenceStore);

		expect(store.get(appearanceAtom)).toBe("dark");
	});

	it("uses the default when the saved value is invalid", async () => {
		const { preferenceStore } = createFakeServices();
		await preferenceStore.saveEntry("appearance", '"sepia"');

		const store = await createAtomStore(preferenceStore);

		expect(store.get(appearanceAtom)).toBe("system");
	});
});
