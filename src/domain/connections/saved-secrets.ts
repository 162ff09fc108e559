import { AppError } from "~/models/app-error";
import type { Source } from "~/models/source";
import type { AppContext } from "../app-context";

/** Returns the secret of `source` if `baseUrl` has the scheme, host and port that it was saved for. */
export async function getReusableSecret(
	{ secureStore }: AppContext,
	source: Source | undefined,
	baseUrl: string,
): Promise<string | null> {
	if (!source?.keychainKey || !source.baseUrl || getOrigin(source.baseUrl) !== getOrigin(baseUrl)) {
		return null;
	}
	return secureStore.getSecret(source.keychainKey);
}

/** Returns the password to connect with. In an edit, a blank `password` stands for the saved one. */
export async function resolvePassword(
	context: AppContext,
	source: Source | undefined,
	{ baseUrl, username, password }: { baseUrl: string; username: string; password: string },
): Promise<string> {
	if (!source?.username || username === "" || password !== "") {
		return password;
	}
	const savedPassword = await getReusableSecret(context, source, baseUrl);
	if (savedPassword === null) {
		throw new AppError("password_required", `Source id=${source.id} has no password for baseUrl`);
	}
	return savedPassword;
}

/** `URL.origin` is opaque for `smb:`. */
function getOrigin(url: string): string {
	const { protocol, host } = new URL(url);
	return `${protocol}//${host.toLowerCase()}`;
}
