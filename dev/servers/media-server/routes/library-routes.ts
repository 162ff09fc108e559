import { type Context, Hono } from "hono";
import { requireToken } from "../authorization";
import type { CatalogItem } from "../catalog";
import { createItemDto } from "../dto/item-dto";
import { getQueryList, getQueryValue } from "../request-values";
import { type MediaServerState, USER_ID } from "../server-state";

export function createLibraryRoutes(state: MediaServerState): Hono {
	const librariesPath = state.isJellyfin() ? "/UserViews" : `/Users/${USER_ID}/Views`;
	const itemsPath = state.isJellyfin() ? "/Items" : `/Users/${USER_ID}/Items`;

	function respondWithPage(context: Context, items: CatalogItem[]): Response {
		const startIndex = Number(getQueryValue(context, "StartIndex") ?? 0);
		const limit = Number(getQueryValue(context, "Limit") ?? items.length);
		const fields = getQueryList(context, "Fields") ?? [];
		const options = {
			hasField: (field: string) => fields.includes(field),
			hasImages: getQueryValue(context, "EnableImages") !== "false",
			hasUserData: getQueryValue(context, "EnableUserData") !== "false",
		};
		return context.json({
			Items: items
				.slice(startIndex, startIndex + limit)
				.map((item) => createItemDto(state, item, options)),
			// A real Emby server has been recorded sending 0 with a non-empty page.
			TotalRecordCount: state.isJellyfin() ? items.length : 0,
		});
	}

	return new Hono()
		.get(librariesPath, requireToken(state), (context) =>
			respondWithPage(
				context,
				[...state.catalog.itemsById.values()].filter((item) => !item.parent),
			),
		)
		.get(itemsPath, requireToken(state), (context) =>
			respondWithPage(context, findItems(state, context)),
		)
		.get(`${itemsPath}/:itemId`, requireToken(state), (context) => {
			const item = state.requireItem(context.req.param("itemId"));
			return context.json(
				createItemDto(state, item, { hasField: () => true, hasImages: true, hasUserData: true }),
			);
		});
}

function findItems(state: MediaServerState, context: Context): CatalogItem[] {
	const itemIds = getQueryList(context, "Ids");
	const itemTypes = getQueryList(context, "IncludeItemTypes");
	const parentId = getQueryValue(context, "ParentId");
	const isRecursive = getQueryValue(context, "Recursive") === "true";
	const excludesMissing =
		state.isJellyfin() && getQueryValue(context, "ExcludeLocationTypes") === "Virtual";

	return [...state.catalog.itemsById.values()]
		.filter((item) => itemIds?.includes(item.id) ?? true)
		.filter((item) => itemTypes?.includes(item.type) ?? true)
		.filter(
			(item) => !parentId || (isRecursive ? isDescendant(item, parentId) : isChild(item, parentId)),
		)
		.filter((item) => !excludesMissing || item.type !== "Episode" || item.versions.length > 0)
		.sort((first, second) => first.name.localeCompare(second.name));
}

function isDescendant({ parent }: CatalogItem, ancestorId: string): boolean {
	return parent !== undefined && (parent.id === ancestorId || isDescendant(parent, ancestorId));
}

/** A library's children are the contents of its directory, and not that directory. */
function isChild({ parent }: CatalogItem, parentId: string): boolean {
	if (!parent?.parent) {
		return false;
	}
	return (parent.parent.type === "CollectionFolder" ? parent.parent : parent).id === parentId;
}
