import type { ZodType } from "zod";
import { AppError } from "~/models/app-error";

export interface HttpResponse {
	status: number;
	/** The URL that answered, after redirects. */
	url: string;
	headers: Headers;
	body: Uint8Array;
}

export function getResponseText(response: HttpResponse): string {
	return new TextDecoder().decode(response.body);
}

/** Fails with `invalid_response` unless the body is JSON that matches `schema`. */
export function parseJsonResponse<Output>(response: HttpResponse, schema: ZodType<Output>): Output {
	try {
		return schema.parse(JSON.parse(getResponseText(response)));
	} catch (error) {
		// A SyntaxError quotes the body, which can hold a token.
		const cause = error instanceof SyntaxError ? undefined : error;
		throw new AppError("invalid_response", "The response body is not the expected JSON", { cause });
	}
}
