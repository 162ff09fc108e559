/** What the forms of all sources with an address and a login share. */

import { z } from "zod";
import type { Source } from "~/models/source";
import { addressSchema, optionalTextSchema, passwordSchema } from "./field-schemas";

export const loginSchema = z.object({
	address: addressSchema,
	username: optionalTextSchema,
	password: passwordSchema,
	name: optionalTextSchema,
});

export const LOGIN_ERROR_FIELDS = {
	default: "address",
	auth_failed: "password",
	password_required: "password",
	sign_in_blocked: "username",
	username_required: "username",
} as const;

/** The saved password is never shown. */
export function getLoginValues(source?: Source): z.infer<typeof loginSchema> {
	return {
		address: source?.baseUrl ?? "",
		username: source?.username ?? "",
		password: "",
		name: source?.name ?? "",
	};
}
