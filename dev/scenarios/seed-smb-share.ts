import type { AppContext } from "~/domain/app-context";
import { connectSmb } from "~/domain/connections/connect-smb";
import type { HostState } from "../servers/host-state";

export async function seedSmbShare(
	context: AppContext,
	{ smb }: HostState["servers"],
): Promise<void> {
	if (smb?.login) {
		await connectSmb(context, {
			address: smb.url,
			sharePath: "",
			access: "account",
			...smb.login,
			domain: "",
			name: "NAS",
		});
	}
}
