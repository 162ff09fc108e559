import type { ZodType } from "zod";
import { AppError } from "~/models/app-error";

export const PARTIAL_CONTENT_STATUS = 206;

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

/** Returns the size of the whole resource as the headers state it, or null if they do not. */
export function getResourceSizeBytes({ status, headers }: HttpResponse): number | null {
	const sizeHeader = status === PARTIAL_CONTENT_STATUS ? "Content-Range" : "Content-Length";
	const [sizeText] = /\d+$/.exec(headers.get(sizeHeader) ?? "") ?? [];
	return sizeText === undefined ? null : Number(sizeText);
}
