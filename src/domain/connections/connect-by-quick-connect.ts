import { isConnectionFailure } from "~/models/app-error";
import type { Source } from "~/models/source";
import { rejectOnAbort } from "~/services/cancellation";
import { waitForDelay } from "~/services/delay";
import {
	authenticateByQuickConnect,
	initiateQuickConnect,
} from "~/sources/media-server/auth/quick-connect";
import type { AppContext } from "../app-context";
import { prepareSignIn, type SignInRequest } from "./media-server-sign-in";

const POLL_INTERVAL_MS = 1500;

interface QuickConnectSignInRequest extends SignInRequest {
	/** Aborting stops the wait for approval. */
	signal: AbortSignal;
	onCode(code: string): void;
}

/** Waits until the user approves a code in another Jellyfin app, then saves the source. */
export async function connectByQuickConnect(
	context: AppContext,
	request: QuickConnectSignInRequest,
): Promise<Source> {
	const { signal } = request;
	const { api, saveAuthentication } = await prepareSignIn(context, request);
	const quickConnect = await initiateQuickConnect(api, signal);
	request.onCode(quickConnect.code);

	while (true) {
		try {
			const authentication = await authenticateByQuickConnect(api, quickConnect, signal);
			if (authentication) {
				return await saveAuthentication(authentication);
			}
		} catch (error) {
			// Switching to the Jellyfin app to approve the code interrupts the current request.
			if (!isConnectionFailure(error)) {
				throw error;
			}
		}
		await rejectOnAbort(waitForDelay(POLL_INTERVAL_MS), signal);
	}
}
