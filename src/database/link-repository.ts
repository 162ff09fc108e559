import { eq } from "drizzle-orm";
import type { Queryable } from "./database";
import { links } from "./schema/sources";

export type Link = typeof links.$inferSelect;

export async function insertLink(database: Queryable, link: Link): Promise<void> {
	await database.insert(links).values(link);
}

export async function listLinks(database: Queryable): Promise<Link[]> {
	return database.select().from(links);
}

export async function updateLinkTitle(
	database: Queryable,
	linkId: string,
	title: string,
): Promise<void> {
	await database.update(links).set({ title }).where(eq(links.id, linkId));
}

export async function deleteLink(database: Queryable, linkId: string): Promise<void> {
	await database.delete(links).where(eq(links.id, linkId));
}
