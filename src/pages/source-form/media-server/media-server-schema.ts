import type { z } from "zod";
import { createRequiredTextSchema } from "../field-schemas";
import { loginSchema } from "../login-values";

export const mediaServerSchema = loginSchema.extend({
	username: createRequiredTextSchema("server_username_required"),
});

export type MediaServerValues = z.infer<typeof mediaServerSchema>;
