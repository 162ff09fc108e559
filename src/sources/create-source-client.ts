import type { Database } from "~/database/database";
import type { Source } from "~/models/source";
import type { AppServices } from "~/services/app-services";
import type { SourceClient } from "~/services/source-client";
import { createFileSourceClient } from "./file-based/file-source-client";
import { createImportedFileTree } from "./imported/imported-file-tree";
import { createLinkSourceClient } from "./link/link-source-client";
import { createLocalFolderClient } from "./local-folder/local-folder-client";
import { createMediaServerClient } from "./media-server/media-server-client";
import { createSmbSourceClient } from "./smb/smb-source-client";
import { createWebDavSourceClient } from "./webdav/webdav-source-client";

/** Chooses the client by `source.type`. Code above this layer does not branch on the type. */
export function createSourceClient(
	source: Source,
	services: AppServices,
	database: Database,
): SourceClient {
	switch (source.type) {
		case "local_folder":
			return createLocalFolderClient(source, services.folderAccess, database);
		case "imported":
			return createFileSourceClient(createImportedFileTree(database, services.fileStorage));
		case "link":
			return createLinkSourceClient(services, database);
		case "server_a":
		case "server_b":
			return createMediaServerClient(source, source.type, services);
		case "smb":
			return createSmbSourceClient(source, services);
		case "webdav":
			return createWebDavSourceClient(source, services);
	}
}
