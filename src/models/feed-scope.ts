import { z } from "zod";

export const feedScopeSchema = z.discriminatedUnion("type", [
	z.object({
		type: z.literal("library"),
		sourceId: z.string(),
		folderId: z.string().nullable().default(null),
		searchText: z.string().default(""),
	}),
	z.object({ type: z.literal("search"), searchText: z.string() }),
	z.object({ type: z.literal("favourites") }),
]);

/** Determines which home videos the Swipe Feed plays. A `library` scope uses its folder's saved options. */
export type FeedScope = z.infer<typeof feedScopeSchema>;
