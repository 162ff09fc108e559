import { getLastPathSegment } from "~/formats/addresses/http-address";
import { isVideoFileName, splitFileName } from "~/formats/file-names/file-name";
import { AppError } from "~/models/app-error";
import type { DownloadChoice } from "~/models/download";
import type { MediaItem } from "~/models/media-item";
import { rejectOnAbort } from "~/services/cancellation";
import type { DownloadTarget, HttpTarget, ReaderTarget } from "~/services/download-target";
import type { TransferOptions } from "~/services/download-transport";
import { readAndClose } from "~/services/range-reader";
import type { AppContext } from "../app-context";
import { requestFromSource } from "../sources/source-requests";
import { copyRanges } from "./copy-ranges";
import { probeHttpFile } from "./probe-http-file";

/** AVPlayer chooses its demuxer by extension. The other players read the content. */
const DEFAULT_EXTENSION = "mp4";

/** A `DownloadTarget` of any kind, as it is now. */
export interface RemoteFile {
	extension: string;
	/** Null if the server states no length. */
	sizeBytes: number | null;
	/** Stands for a null `sizeBytes` in the space rule. */
	estimatedSizeBytes?: number;
	/** Differs whenever the content differs. Null if a partial file cannot be continued. */
	revision: string | null;
	transfer(options: TransferOptions): Promise<void>;
}

/** Locates the video anew for each attempt, because URLs hold secrets and expire. It writes nothing. */
export async function openRemoteFile(
	context: AppContext,
	item: MediaItem,
	choice: DownloadChoice,
	signal: AbortSignal,
): Promise<RemoteFile> {
	const pendingFile = requestFromSource(context, item.sourceId, async (client) => {
		const target: DownloadTarget = (await client.getDownloadTarget?.(item, choice, signal)) ?? {
			kind: "http",
			location: await client.getStreamUrl(item),
		};
		return openTarget(context, target, signal);
	});
	const file = await rejectOnAbort(pendingFile, signal);
	// A server supplies the extension, and it becomes part of a path.
	const isKnownExtension =
		/^\w+$/.test(file.extension) && isVideoFileName(`video.${file.extension}`);
	return isKnownExtension ? file : { ...file, extension: DEFAULT_EXTENSION };
}

async function openTarget(
	context: AppContext,
	target: DownloadTarget,
	signal: AbortSignal,
): Promise<RemoteFile> {
	switch (target.kind) {
		case "http":
			return openHttpTarget(context, target, signal);
		case "reader":
			return openReaderTarget(context, target);
		case "conversion":
			return {
				extension: target.extension,
				sizeBytes: null,
				estimatedSizeBytes: target.estimatedSizeBytes,
				revision: null,
				transfer: (options) => context.downloadTransport.transferFile(target.location, options),
			};
	}
}

async function openHttpTarget(
	{ downloadTransport, httpClient }: AppContext,
	{ location, extension }: HttpTarget,
	signal: AbortSignal,
): Promise<RemoteFile> {
	const { sizeBytes, validator } = await probeHttpFile(httpClient, location, signal);
	// `If-Range` covers a change between the probe and the transfer.
	const headers = { ...location.headers, ...(validator && { "If-Range": validator }) };
	return {
		extension: extension ?? splitFileName(getLastPathSegment(location.url)).extension,
		sizeBytes,
		revision: validator && `${sizeBytes} ${validator}`,
		transfer: (options) => downloadTransport.transferFile({ url: location.url, headers }, options),
	};
}

function openReaderTarget(
	{ fileStorage }: AppContext,
	{ extension, sizeBytes, modifiedAtMs, openReader }: ReaderTarget,
): RemoteFile {
	if (sizeBytes === 0) {
		throw new AppError("empty_file", "The download target has sizeBytes=0");
	}
	return {
		extension,
		sizeBytes,
		revision: `${sizeBytes} ${modifiedAtMs}`,
		transfer: (options) =>
			readAndClose(openReader(options.signal), (reader) =>
				copyRanges(fileStorage, reader, options),
			),
	};
}
