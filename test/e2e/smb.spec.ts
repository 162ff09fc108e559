import { tapButton } from "./support/app-actions";
import { expect, test } from "./support/fixtures";
import { getVideoPositionSec, openActionSheet } from "./support/player-actions";
import { openSmbForm, submitSmbForm } from "./support/source-form-actions";

test("a network share added by its UNC path lists and plays its film", async ({
	page,
	host,
	touch,
}) => {
	const { username, password } = host.servers.smb.login;
	const uncPath = host.getUrl("smb").replace("smb:", "").replaceAll("/", "\\");
	await openSmbForm(page);

	await submitSmbForm(page, {
		"Server address": uncPath,
		Username: `HOME\\${username}`,
		Password: password,
	});
	await openActionSheet(page, touch, "The Span");
	await tapButton(page, "Play");

	await expect.poll(() => getVideoPositionSec(page)).toBeGreaterThan(0);
});
