import { eq, sql } from "drizzle-orm";
import type { Queryable } from "./database";
import { fonts } from "./schema/subtitles";

export type ImportedFont = typeof fonts.$inferSelect;

export async function listFonts(database: Queryable): Promise<ImportedFont[]> {
	return database.select().from(fonts).orderBy(sql`${fonts.family} collate nocase`, fonts.fileName);
}

export async function insertFont(database: Queryable, font: ImportedFont): Promise<void> {
	await database.insert(fonts).values(font);
}

export async function deleteFont(database: Queryable, fontId: string): Promise<void> {
	await database.delete(fonts).where(eq(fonts.id, fontId));
}
