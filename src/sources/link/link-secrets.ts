/** A link's whole address is kept in the keychain: its path can be as secret as its query or headers. */
import { z } from "zod";
import { AppError } from "~/models/app-error";
import type { SecureStore } from "~/services/secure-store";

const linkStreamSchema = z.object({
	url: z.string(),
	headers: z.record(z.string(), z.string()),
	contentType: z.literal("hls").optional(),
});

export type LinkStream = z.infer<typeof linkStreamSchema>;

export function saveLinkStream(
	secureStore: SecureStore,
	linkId: string,
	stream: LinkStream,
): Promise<void> {
	return secureStore.setSecret(getKeychainKey(linkId), JSON.stringify(stream));
}

export async function loadLinkStream(
	secureStore: SecureStore,
	linkId: string,
): Promise<LinkStream> {
	const secret = await secureStore.getSecret(getKeychainKey(linkId));
	if (secret === null) {
		throw new AppError("not_found", `The keychain has no address for linkId=${linkId}`);
	}
	return linkStreamSchema.parse(JSON.parse(secret));
}

export function deleteLinkStream(secureStore: SecureStore, linkId: string): Promise<void> {
	return secureStore.deleteSecret(getKeychainKey(linkId));
}

function getKeychainKey(linkId: string): string {
	return `link.${linkId}`;
}
