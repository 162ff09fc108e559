import type { SecureStore } from "~/services/secure-store";

/** Keeps secrets in Cache Storage: unencrypted, but apart from every store that must hold none. */
export async function openBrowserSecureStore(storageName: string): Promise<SecureStore> {
	const cache = await caches.open(`${storageName}-keychain`);
	return {
		async getSecret(key) {
			const response = await cache.match(`/${key}`);
			return response ? response.text() : null;
		},
		setSecret: (key, secret) => cache.put(`/${key}`, new Response(secret)),
		async deleteSecret(key) {
			await cache.delete(`/${key}`);
		},
	};
}
