import { eq } from "drizzle-orm";
import type { Queryable } from "./database";
import { importedFiles } from "./schema/sources";

export type ImportedFile = typeof importedFiles.$inferSelect;

export async function insertImportedFile(database: Queryable, file: ImportedFile): Promise<void> {
	await database.insert(importedFiles).values(file);
}

export async function listImportedFiles(database: Queryable): Promise<ImportedFile[]> {
	return database.select().from(importedFiles);
}

export async function findImportedFile(
	database: Queryable,
	name: string,
): Promise<ImportedFile | undefined> {
	return database.select().from(importedFiles).where(eq(importedFiles.name, name)).get();
}

export async function deleteImportedFile(database: Queryable, name: string): Promise<void> {
	await database.delete(importedFiles).where(eq(importedFiles.name, name));
}
