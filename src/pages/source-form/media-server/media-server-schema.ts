import { z } from "zod";
import {
	addressSchema,
	createRequiredTextSchema,
	optionalTextSchema,
	passwordSchema,
} from "../field-schemas";

export const mediaServerSchema = z.object({
	address: addressSchema,
	username: createRequiredTextSchema("server_username_required"),
	password: passwordSchema,
	name: optionalTextSchema,
});

export type MediaServerValues = z.infer<typeof mediaServerSchema>;
