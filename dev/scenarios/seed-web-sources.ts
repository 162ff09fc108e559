import type { AppContext } from "~/domain/app-context";
import { connectWebDav } from "~/domain/connections/connect-webdav";
import { addLink } from "~/domain/links/add-link";
import type { HostState } from "../servers/host-state";

export async function seedWebDavShare(
	context: AppContext,
	{ webdav }: HostState["servers"],
): Promise<void> {
	if (webdav?.login) {
		await connectWebDav(context, { address: webdav.url, ...webdav.login, name: "Family cloud" });
	}
}

export async function seedLink(
	context: AppContext,
	{ links }: HostState["servers"],
): Promise<void> {
	if (links) {
		await addLink(context, {
			address: links.url,
			title: "Sailing club highlights",
			sourceName: "My links",
		});
	}
}
