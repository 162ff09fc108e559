import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";
import type { ZodType } from "zod";

/** Both servers match parameter names case-insensitively. */
export function getQueryValue(context: Context, name: string): string | undefined {
	return Object.entries(context.req.query()).find(
		([key]) => key.toLowerCase() === name.toLowerCase(),
	)?.[1];
}

export function getQueryList(context: Context, name: string): string[] | undefined {
	return getQueryValue(context, name)?.split(",");
}

/** Fails the request with 415 or 400 unless its body is JSON that matches `schema`. */
export async function parseBody<Output>(
	context: Context,
	schema: ZodType<Output>,
): Promise<Output> {
	if (context.req.header("Content-Type") !== "application/json") {
		throw new HTTPException(415);
	}
	const result = schema.safeParse(await context.req.json());
	if (!result.success) {
		throw new HTTPException(400, { message: result.error.message });
	}
	return result.data;
}
