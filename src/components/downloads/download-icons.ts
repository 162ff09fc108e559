import type { DownloadState } from "~/models/download";
import type { IconComponent } from "~/primitives/icon";
import { DownloadedIcon, DownloadIcon, ErrorIcon, PauseIcon, QueuedIcon } from "~/primitives/icons";

export const DOWNLOAD_STATE_ICONS: Record<DownloadState, IconComponent> = {
	queued: QueuedIcon,
	downloading: DownloadIcon,
	paused: PauseIcon,
	done: DownloadedIcon,
	failed: ErrorIcon,
};
