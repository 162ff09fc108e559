import type { SourceType } from "~/models/source";
import type { IconComponent } from "~/primitives/icon";
import {
	CloudIcon,
	FolderIcon,
	LinkIcon,
	NetworkShareIcon,
	PhoneIcon,
	ServerIcon,
} from "~/primitives/icons";

export const SOURCE_ICONS: Record<SourceType, IconComponent> = {
	local_folder: FolderIcon,
	imported: PhoneIcon,
	server_a: ServerIcon,
	server_b: ServerIcon,
	webdav: CloudIcon,
	smb: NetworkShareIcon,
	link: LinkIcon,
};
