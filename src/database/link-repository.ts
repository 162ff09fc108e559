import { eq } from "drizzle-orm";
import type { Queryable } from "./database";
import { links } from "./schema/sources";

export type Link = Omit<typeof links.$inferSelect, "isBeingRemoved">;

/** Inserts an unlisted link that the next launch removes, unless `confirmLink` is called first. */
export async function insertProvisionalLink(database: Queryable, link: Link): Promise<void> {
	await database.insert(links).values({ ...link, isBeingRemoved: true });
}

export async function confirmLink(database: Queryable, linkId: string): Promise<void> {
	await database.update(links).set({ isBeingRemoved: false }).where(eq(links.id, linkId));
}

export async function markLinkForRemoval(database: Queryable, linkId: string): Promise<void> {
	await database.update(links).set({ isBeingRemoved: true }).where(eq(links.id, linkId));
}

export async function listLinks(database: Queryable): Promise<Link[]> {
	return database.select().from(links).where(eq(links.isBeingRemoved, false));
}

export async function listLinksBeingRemoved(database: Queryable): Promise<Link[]> {
	return database.select().from(links).where(eq(links.isBeingRemoved, true));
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
