import { parseISO } from "date-fns/parseISO";
import { type ZodType, z } from "zod";

const TICKS_PER_SECOND = 10_000_000;
const TIME_ZONE_PATTERN = /(Z|[+-]\d\d:?\d\d)$/;

export function convertToTicks(seconds: number): number {
	return Math.max(0, Math.round(seconds * TICKS_PER_SECOND));
}

export function convertToSeconds(ticks: number): number {
	return ticks / TICKS_PER_SECOND;
}

/** Emby sometimes omits the zone of a UTC time. */
export const dateSchema = z
	.string()
	.transform((text) => parseISO(TIME_ZONE_PATTERN.test(text) ? text : `${text}Z`))
	.pipe(z.date());

/** Reads a missing, null or malformed value as undefined, so that its object stays usable. */
export function createOptionalSchema<Output>(
	schema: ZodType<Output>,
): z.ZodCatch<z.ZodOptional<ZodType<Output>>> {
	return schema.optional().catch(undefined);
}

/** Omits the malformed elements of an array. */
export function createListSchema<Output>(schema: ZodType<Output>): ZodType<Output[]> {
	return z
		.array(createOptionalSchema(schema))
		.transform((elements) => elements.filter((element) => element !== undefined));
}
