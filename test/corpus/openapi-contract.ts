import { readFileSync } from "node:fs";
import { Ajv } from "ajv";
import addFormats from "ajv-formats";

type Content = Record<string, { schema: object } | undefined>;

interface Operation {
	parameters?: { name: string; in: string; required?: boolean; schema: { type?: string } }[];
	requestBody?: { content: Content };
	responses: Record<string, { content?: Content } | undefined>;
}

interface OpenApiDocument {
	paths: Record<string, Record<string, Operation | undefined>>;
	components: object;
}

export interface Exchange {
	method: string;
	/** Relative to the API root. */
	path: string;
	query: URLSearchParams;
	/** Undefined unless the body is JSON. */
	requestBody: unknown;
	status: number;
	responseBody: unknown;
}

const DOCUMENT_ID = "openapi";

/**
 * Turns OpenAPI 3.0 schemas into strict JSON Schema. Neither side sends null, so `nullable` is
 * dropped, and unknown properties are forbidden so that a misspelled field fails on Emby too.
 */
function convertSchemaNode(key: string, value: unknown): unknown {
	if (key === "nullable") {
		return undefined;
	}
	if (key === "$ref") {
		return `${DOCUMENT_ID}${value}`;
	}
	const isObjectSchema = typeof value === "object" && value !== null && "properties" in value;
	return isObjectSchema ? { ...value, additionalProperties: false } : value;
}

/** Checks exchanges against one OpenAPI document. */
export class OpenApiContract {
	private readonly document: OpenApiDocument;
	private readonly ajv = new Ajv({ strict: false, allErrors: true, logger: false });

	constructor(documentPath: string) {
		this.document = JSON.parse(readFileSync(documentPath, "utf8"), convertSchemaNode);
		addFormats(this.ajv);
		// Jellyfin omits the hyphens of a UUID, and Emby can omit the zone of a time.
		this.ajv.addFormat("uuid", /^[\da-f]{32}$/);
		this.ajv.addFormat("date-time", /^\d{4}-\d\d-\d\dT[\d:.]+Z?$/);
		this.ajv.addSchema({ components: this.document.components }, DOCUMENT_ID);
	}

	listViolations(exchange: Exchange): string[] {
		const route = this.findRoute(exchange);
		const operation = route && this.document.paths[route]?.[exchange.method.toLowerCase()];
		if (!operation) {
			return [
				`${exchange.method} ${exchange.path.replace(/[\da-f]{32}/, "{id}")}: undeclared route`,
			];
		}
		const responseContent = operation.responses[exchange.status]?.content;
		return [
			...this.validateQuery(operation, exchange.query),
			...this.validateBody("request", operation.requestBody?.content, exchange.requestBody),
			...this.validateBody("response", responseContent, exchange.responseBody),
		].map((violation) => `${exchange.method} ${route}: ${violation}`);
	}

	/** Prefers the route with the most literal characters. */
	private findRoute({ method, path }: Exchange): string | undefined {
		const countLiterals = (route: string): number => route.replace(/\{\w+\}/g, "").length;
		return Object.keys(this.document.paths)
			.filter((route) => this.document.paths[route]?.[method.toLowerCase()])
			.filter((route) => new RegExp(`^${route.replace(/\{\w+\}/g, "[^/]+")}$`, "i").test(path))
			.sort((first, second) => countLiterals(second) - countLiterals(first))[0];
	}

	private validateQuery({ parameters = [] }: Operation, query: URLSearchParams): string[] {
		const declared = parameters.filter((parameter) => parameter.in === "query");
		const missing = declared.filter(
			({ name, required }) =>
				required && !query.has(name.replace(/^./, (letter) => letter.toUpperCase())),
		);
		const violations = [...query].flatMap(([name, text]) => {
			const parameter = declared.find(
				(candidate) => candidate.name.toLowerCase() === name.toLowerCase(),
			);
			return parameter
				? this.validateValue(name, parameter.schema, parseQueryValue(text, parameter.schema.type))
				: [`undeclared parameter ${name}`];
		});
		return [...missing.map(({ name }) => `missing parameter ${name}`), ...violations];
	}

	private validateBody(name: string, content: Content | undefined, body: unknown): string[] {
		if (body === undefined) {
			return [];
		}
		const schema = content?.["application/json"]?.schema;
		return schema ? this.validateValue(name, schema, body) : [`undeclared ${name} body`];
	}

	private validateValue(name: string, schema: object, value: unknown): string[] {
		this.ajv.validate(schema, value);
		return (this.ajv.errors ?? []).map(
			({ instancePath, message, params }) =>
				`${name}${instancePath} ${message} ${JSON.stringify(params)}`,
		);
	}
}

function parseQueryValue(text: string, type: string | undefined): unknown {
	if (type === "array") {
		return text.split(",");
	}
	return type === "integer" || type === "boolean" ? JSON.parse(text) : text;
}
