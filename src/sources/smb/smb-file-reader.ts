import { Mutex } from "async-mutex";
import { AppError } from "~/models/app-error";
import type { RangeReader } from "~/services/range-reader";
import type { SmbConnection } from "./protocol/connection";
import { closeHandle, type FileHandle, openHandle } from "./protocol/file-handle";
import { readFileRange } from "./protocol/read";
import { NO_BYTES } from "./protocol/wire-format";
import type { ShareConnector } from "./share-connector";

/** Returns a reader that survives a lost connection by opening the file again. */
export async function openSmbFileReader(
	connector: ShareConnector,
	path: string,
): Promise<RangeReader> {
	let handle = await connector.runOperation((connection) => openHandle(connection, path, "file"));
	const { sizeBytes, modifiedAtMs } = handle;
	const handleMutex = new Mutex();

	function getHandle(connection: SmbConnection): Promise<FileHandle> {
		return handleMutex.runExclusive(async () => {
			if (!handle.connection.isOpen()) {
				handle = await openHandle(connection, path, "file");
			}
			if (handle.sizeBytes !== sizeBytes || handle.modifiedAtMs !== modifiedAtMs) {
				throw new AppError("unreadable_file", `File at path=${path} changed during a read`);
			}
			return handle;
		});
	}

	return {
		sizeBytes,
		async readRange(offsetBytes, lengthBytes) {
			const availableBytes = Math.min(lengthBytes, sizeBytes - offsetBytes);
			if (availableBytes <= 0) {
				return NO_BYTES;
			}
			return connector.runOperation(
				async (connection) =>
					readFileRange(await getHandle(connection), offsetBytes, availableBytes),
				handle.connection,
			);
		},
		close: () => handleMutex.runExclusive(() => closeHandle(handle)),
	};
}
