import { Appearance } from "react-native";
import { createTestContext } from "../factories/context";
import { renderApp } from "./render-app";
import { pressByRole } from "./screen-actions";

describe("Settings", () => {
	it("saves the chosen appearance", async () => {
		const context = await createTestContext();
		await renderApp(context, "/settings");

		await pressByRole("radio", "Dark");

		expect(await context.preferenceStore.loadEntries()).toMatchObject({ appearance: '"dark"' });
	});

	it("applies the chosen appearance to the system's pickers", async () => {
		const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
		await renderApp(await createTestContext(), "/settings");

		await pressByRole("radio", "Dark");

		expect(setColorScheme.mock.calls).toEqual([["auto"], ["dark"]]);
	});
});
