import { AppError } from "~/models/app-error";
import type { Source } from "~/models/source";
import type { SecureStore } from "~/services/secure-store";

export interface SourceLogin {
	baseUrl: string;
	/** Empty for a share without a sign-in. */
	username: string;
	password: string;
}

/** Reads the source's password or token from the keychain. A missing entry needs a new sign-in. */
export async function loadSourceLogin(
	{ id, baseUrl, username, keychainKey }: Source,
	secureStore: SecureStore,
): Promise<SourceLogin> {
	const password = keychainKey && (await secureStore.getSecret(keychainKey));
	if (baseUrl === null || password === null) {
		throw new AppError("auth_failed", `Source id=${id} has no baseUrl or no keychain entry`);
	}
	return { baseUrl, username: username ?? "", password };
}
