import type { Page } from "@playwright/test";
import { CONTROL_URL_STORAGE_KEY } from "~dev/servers/host-state";
import type { StandInHost } from "~dev/servers/stand-in-host";

/** Makes the preview use `host` from the next navigation of `page`. */
export async function attachHost(page: Page, host: StandInHost): Promise<void> {
	await page.addInitScript(({ key, controlUrl }) => sessionStorage.setItem(key, controlUrl), {
		key: CONTROL_URL_STORAGE_KEY,
		controlUrl: host.controlUrl,
	});
}
