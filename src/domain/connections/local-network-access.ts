import { AppError, isConnectionFailure } from "~/models/app-error";
import type { AppContext } from "../app-context";

/** Runs `connect`, a first connection to a host, through the system's local network prompt. */
export async function connectWithPermission<Result>(
	{ localNetworkPermission }: AppContext,
	connect: () => Promise<Result>,
): Promise<Result> {
	// A denial does not stop the attempt, because the host may be on the internet.
	const isGranted = await localNetworkPermission.requestPermission();
	try {
		return await connect();
	} catch (error) {
		if (isConnectionFailure(error) && !isGranted) {
			throw new AppError("local_network_denied", "The local network permission is denied", {
				cause: error,
			});
		}
		if (isConnectionFailure(error) && (await localNetworkPermission.waitForOpenPrompt())) {
			return connect();
		}
		throw error;
	}
}
