import { getSource, updateSourceStatus } from "~/database/source-repository";
import { AppError, type ErrorCode, getErrorCode } from "~/models/app-error";
import type { SourceStatus } from "~/models/source";
import type { SourceClient } from "~/services/source-client";
import type { AppContext } from "../app-context";
import { getSourceClient } from "./source-clients";

/** Any other failure, a timeout included, keeps the last known status. */
const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, SourceStatus>> = {
	access_lost: "auth_failed",
	auth_failed: "auth_failed",
	certificate_invalid: "unreachable",
	forbidden: "auth_failed",
	local_network_denied: "unreachable",
	server_error: "unreachable",
	unreachable: "unreachable",
};

/**
 * Runs `request` with the source's client and applies the status rules to its failure.
 * Only a sync sets the status back to `ok`, because many requests succeed without the network.
 */
export async function requestFromSource<Result>(
	context: AppContext,
	sourceId: string,
	request: (client: SourceClient) => Result | Promise<Result>,
): Promise<Result> {
	const client = await getSourceClient(context, sourceId);
	try {
		return await request(client);
	} catch (error) {
		if (STATUS_BY_ERROR_CODE[getErrorCode(error)]) {
			await confirmConnection(context, sourceId, client);
		}
		// The source accepts the credentials, so only this request was refused.
		throw getErrorCode(error) === "auth_failed"
			? new AppError("forbidden", `Source id=${sourceId} refused one request`, { cause: error })
			: error;
	}
}

/** Fails at once for a source that is known to be failing, so that optional work waits for no timeout. */
export async function assertSourceAvailable(context: AppContext, sourceId: string): Promise<void> {
	const { status } = await getSource(context.database, sourceId);
	if (status !== "ok") {
		throw new AppError(status, `Source id=${sourceId} has status=${status}`);
	}
}

/** Rejects, after storing the resulting status, if the source as a whole fails. */
async function confirmConnection(
	context: AppContext,
	sourceId: string,
	client: SourceClient,
): Promise<void> {
	try {
		await client.testConnection();
	} catch (error) {
		const status = STATUS_BY_ERROR_CODE[getErrorCode(error)];
		// A client that an edit has replaced failed with the previous address or credentials.
		if (status && context.sourceClients.get(sourceId) === client) {
			await updateSourceStatus(context.database, sourceId, status);
		}
		throw error;
	}
}
