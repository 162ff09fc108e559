import { z } from "zod";
import { updateSource } from "~/database/source-repository";
import type { AppContext } from "../app-context";

export const sourceNameSchema = z.string().trim().min(1).max(60);

export async function renameSource(
	context: AppContext,
	sourceId: string,
	name: string,
): Promise<void> {
	await updateSource(context.database, sourceId, { name: sourceNameSchema.parse(name) });
}
