import { router } from "expo-router";
import type { Source } from "~/models/source";

/** Opens the form that edits `source` or signs in to it again. Without an `id`, the form adds one. */
export function openSourceForm({ type, id }: Pick<Source, "type"> & { id?: string }): void {
	router.navigate({ pathname: "/source-form/[type]", params: { type, sourceId: id } });
}

export function openLibrary(sourceId: string): void {
	router.navigate(`/library/${sourceId}`);
}
