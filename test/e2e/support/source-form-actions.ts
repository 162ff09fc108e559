import type { Page } from "@playwright/test";
import type { StandInHost } from "~dev/servers/stand-in-host";
import { createFile, openApp, pickFiles, tapButton, tapTab } from "./app-actions";

/** Opens the empty app, then the form behind the Add Source row that starts with `choice`. */
export async function openNewSourceForm(page: Page, choice: string): Promise<void> {
	await openApp(page, "empty");
	await tapTab(page, "Sources");
	await tapButton(page, "Add");
	await tapButton(page, new RegExp(`^${choice}`));
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
	for (const [label, value] of Object.entries(valuesByLabel)) {
		await page.getByLabel(label, { exact: true }).fill(value);
	}
}

export async function submitWebDavForm(
	page: Page,
	host: StandInHost,
	overrides: Record<string, string> = {},
): Promise<void> {
	const { username, password } = host.servers.webdav.login;
	await fillFields(page, {
		"WebDAV address": host.getUrl("webdav").replace("http://", ""),
		Username: username,
		Password: password,
		...overrides,
	});
	await tapButton(page, "Connect");
}

export function openSmbForm(page: Page): Promise<void> {
	return openNewSourceForm(page, "Network share");
}

export async function submitSmbForm(
	page: Page,
	valuesByLabel: Record<string, string>,
): Promise<void> {
	await fillFields(page, valuesByLabel);
	await tapButton(page, "Connect");
}

export function pickStrmFiles(page: Page, textsByName: Record<string, string>): Promise<void> {
	const files = Object.entries(textsByName).map(([name, text]) => createFile(name, text));
	return pickFiles(page, "Choose STRM files", files);
}
