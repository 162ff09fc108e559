import { z } from "zod";
import {
	formatSharePath,
	formatSmbServer,
	parseAccountName,
	parseSmbAddress,
	type SmbAddress,
} from "~/formats/addresses/smb-address";
import type { Source } from "~/models/source";
import { optionalTextSchema } from "../field-schemas";
import { loginSchema } from "../login-values";
import type { SourceFormControls } from "../use-source-form";

/** The address can supply the share and the username, so `connectSmb` checks that they exist. */
export const smbFormSchema = loginSchema.extend({
	sharePath: optionalTextSchema,
	access: z.enum(["account", "guest"]),
	domain: optionalTextSchema,
});

export type SmbFormValues = z.infer<typeof smbFormSchema>;

export function getDefaultValues(source?: Source): SmbFormValues {
	const location = source?.baseUrl ? parseSmbAddress(source.baseUrl).location : null;
	return {
		address: location ? formatSmbServer(location) : "",
		sharePath: location ? formatSharePath(location) : "",
		access: source?.username === null ? "guest" : "account",
		...parseAccountName(source?.username ?? ""),
		password: "",
		name: source?.name ?? "",
	};
}

/** Moves the share and the credentials of a complete address into their own fields. */
export function splitAddressField({
	getValues,
	setValue,
}: SourceFormControls<SmbFormValues>): void {
	const address = tryParseAddress(getValues("address"));
	if (!address?.location.shareName) {
		return;
	}
	setValue("address", formatSmbServer(address.location));
	setValue("sharePath", formatSharePath(address.location), { shouldValidate: true });
	setValue("username", getValues("username") || address.username);
	setValue("password", getValues("password") || address.password);
}

/** Returns null for an invalid address, which the form reports on submit. */
function tryParseAddress(text: string): SmbAddress | null {
	try {
		return parseSmbAddress(text);
	} catch {
		return null;
	}
}
