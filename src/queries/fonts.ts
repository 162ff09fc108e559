import type { UseQueryResult } from "@tanstack/react-query";
import { type ImportedFont, listFonts } from "~/database/font-repository";
import { fonts } from "~/database/schema/subtitles";
import { useDatabaseQuery } from "./use-database-query";

export function useImportedFonts(): UseQueryResult<ImportedFont[]> {
	return useDatabaseQuery({
		queryKey: ["importedFonts"],
		tables: [fonts],
		read: ({ database }) => listFonts(database),
	});
}
