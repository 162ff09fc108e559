import type { SmbConnectionRequest } from "~/domain/connections/connect-smb";

export function createSmbRequest(
	overrides: Partial<SmbConnectionRequest> = {},
): SmbConnectionRequest {
	return {
		address: "nas.test",
		sharePath: "Media",
		access: "account",
		username: "sam",
		password: "password",
		domain: "",
		name: "",
		...overrides,
	};
}
