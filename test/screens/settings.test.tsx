import { Appearance } from "react-native";
import { getSettings } from "~/database/settings-repository";
import { createTestContext } from "../factories/context";
import { renderApp } from "./render-app";
import { pressByRole } from "./screen-actions";

describe("Settings", () => {
	it.each([
		[/^Default player/, /^Compatibility/, { defaultPlayer: "compat" }],
		[/^Skip intro/, "90 s", { introSec: 90 }],
		[/^Skip outro/, "300 s", { outroSec: 300 }],
		[/^Audio language/, "German", { preferredAudioLanguage: "de" }],
		[/^Preview frames/, "Every 30 s", { thumbIntervalSec: 30 }],
		[/^Subtitle size/, "Large", { subtitleSize: "large" }],
		[/^Subtitle language/, "Japanese", { preferredSubtitleLanguage: "ja" }],
	])("stores the choice for %s", async (rowName, optionName, expectedSettings) => {
		const context = await createTestContext();
		await renderApp(context, "/settings");
		await pressByRole("button", rowName);

		await pressByRole("radio", optionName);

		expect(await getSettings(context.database)).toMatchObject(expectedSettings);
	});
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
