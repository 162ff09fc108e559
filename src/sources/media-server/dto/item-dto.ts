import { z } from "zod";
import { mediaSourceSchema } from "./media-source-dto";
import { createListSchema, createOptionalSchema, dateSchema } from "./values";

const userDataSchema = z.object({
	PlaybackPositionTicks: z.number().nonnegative().catch(0),
	Played: z.boolean().catch(false),
	LastPlayedDate: createOptionalSchema(dateSchema),
});

const stringMapSchema = z.record(z.string(), z.string());

/** The parts of `BaseItemDto` that a listing reads. */
export const itemSchema = z.object({
	Id: z.string().min(1),
	Name: createOptionalSchema(z.string()),
	Type: createOptionalSchema(z.string()),
	CollectionType: createOptionalSchema(z.string().toLowerCase()),
	LocationType: createOptionalSchema(z.string()),
	/** Changes whenever the server saves the item's metadata. */
	Etag: createOptionalSchema(z.string()),
	Path: createOptionalSchema(z.string()),
	ParentId: createOptionalSchema(z.string()),
	Overview: createOptionalSchema(z.string()),
	ProductionYear: createOptionalSchema(z.int()),
	DateCreated: createOptionalSchema(dateSchema),
	RunTimeTicks: createOptionalSchema(z.number().positive()),
	SeriesId: createOptionalSchema(z.string()),
	SeriesName: createOptionalSchema(z.string()),
	ParentIndexNumber: createOptionalSchema(z.int()),
	IndexNumber: createOptionalSchema(z.int()),
	ImageTags: createOptionalSchema(stringMapSchema),
	BackdropImageTags: createOptionalSchema(z.array(z.string())),
	ImageBlurHashes: createOptionalSchema(z.object({ Primary: stringMapSchema.optional() })),
	MediaSources: createOptionalSchema(createListSchema(mediaSourceSchema)),
	UserData: createOptionalSchema(userDataSchema),
});

export type ItemDto = z.infer<typeof itemSchema>;
export type UserDataDto = z.infer<typeof userDataSchema>;
