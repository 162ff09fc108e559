import { type ZodString, z } from "zod";
import type { ErrorCode } from "~/models/app-error";

export const optionalTextSchema = z.string().trim();

/** Not trimmed: a password can start or end with a space. */
export const passwordSchema = z.string();

/** A blank value shows the text of `errorCode`. */
export function createRequiredTextSchema(errorCode: ErrorCode): ZodString {
	return z.string().trim().min(1, errorCode);
}

export const addressSchema = createRequiredTextSchema("address_required");
