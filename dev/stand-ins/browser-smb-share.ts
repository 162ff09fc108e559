import { formatSmbUrl } from "~/formats/addresses/smb-address";
import { AppError, getErrorCode } from "~/models/app-error";
import type { HttpClient } from "~/services/http/http-client";
import type { SmbShareOpener } from "~/services/smb-share";
import { LOOPBACK_HOST } from "~/services/tcp-transport";
import { createWebDavFileTree } from "~/sources/webdav/webdav-file-tree";

/**
 * A browser has no TCP, so this fake share reads the stand-in host over WebDAV. The control page's
 * faults therefore apply to it. The SMB client itself runs only on a phone and in `test:interop`.
 */
export function createBrowserSmbOpener(httpClient: HttpClient): SmbShareOpener {
	return async (location, { username, password }) => {
		if (location.host !== LOOPBACK_HOST && location.host !== "localhost") {
			throw new AppError("unreachable", `The preview has no share at host=${location.host}`);
		}
		const baseUrl = formatSmbUrl(location).replace(/^smb/, "http");
		const fileTree = createWebDavFileTree(httpClient, async () => ({
			baseUrl,
			username,
			password,
		}));
		let isOpen = true;
		return {
			...fileTree,
			listDirectory: (path, signal) =>
				fileTree.listDirectory(path, signal).catch((error) => {
					throw getErrorCode(error) === "not_webdav"
						? new AppError("share_not_found", `No share has shareName=${location.shareName}`)
						: error;
				}),
			isOpen: () => isOpen,
			close() {
				isOpen = false;
			},
		};
	};
}
