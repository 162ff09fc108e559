import { router } from "expo-router";
import { isRemoteSource, type Source } from "~/models/source";

/** Returns whether `source` has an address and a sign-in that the user can change. */
export function hasSourceForm(source: Pick<Source, "type">): boolean {
	return isRemoteSource(source) && source.type !== "link";
}

/** Opens the form that edits `source` or signs in to it again. Without an `id`, the form adds one. */
export function openSourceForm({ type, id }: Pick<Source, "type"> & { id?: string }): void {
	router.navigate({ pathname: "/source-form/[type]", params: { type, sourceId: id } });
}
