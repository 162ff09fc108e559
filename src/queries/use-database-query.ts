import {
	hashKey,
	keepPreviousData,
	type QueryKey,
	replaceEqualDeep,
	type UseQueryResult,
	useQuery,
} from "@tanstack/react-query";
import { getTableName, type Table } from "drizzle-orm";
import { use, useState } from "react";
import type { RowRange } from "~/database/media-entry-repository";
import type { AppContext } from "~/domain/app-context";
import { useAppContext } from "~/state/app-context";
import { ScreenFocusContext } from "~/state/screen-focus";
import { expandWindow, getPageIndex, getWindowRange } from "./row-window";

/** How long rows stay cached after the list has scrolled away from them. */
const WINDOW_CACHE_TIME_MS = 2000;

interface DatabaseQuery<Read> {
	/** The hook's name followed by its arguments. */
	queryKey: QueryKey;
	/** Every table that `read` uses. A write to one of them refetches the query. */
	tables: Table[];
	read: Read;
}

interface UnpagedQuery<Data> extends DatabaseQuery<(context: AppContext) => Promise<Data>> {
	/** Returns the data of the previous `queryKey` while a new one loads. */
	keepsPreviousData?: boolean;
}

/**
 * React Query's default treats every `Date` as changed, so each write of a sync would render all
 * rows again. The comparison is by JSON: a query must not return a `Map` or a `Set`.
 */
function reuseUnchangedData(previousData: unknown, data: unknown): unknown {
	const isUnchanged =
		previousData !== undefined && JSON.stringify(previousData) === JSON.stringify(data);
	return isUnchanged ? previousData : replaceEqualDeep(previousData, data);
}

/** Reads from the database and follows its changes while the screen is focused. */
export function useDatabaseQuery<Data>({
	queryKey,
	tables,
	read,
	keepsPreviousData,
}: UnpagedQuery<Data>): UseQueryResult<Data> {
	const context = useAppContext();
	return useQuery({
		queryKey,
		queryFn: () => read(context),
		placeholderData: keepsPreviousData ? keepPreviousData : undefined,
		structuralSharing: reuseUnchangedData,
		meta: { tableNames: tables.map(getTableName) },
		subscribed: use(ScreenFocusContext),
	});
}

export interface PagedRows<Row> {
	/** Undefined until the first page has loaded. A row far from the viewport is null. */
	rows: (Row | null)[] | undefined;
	/** Changes when `rows` becomes the result of another `queryKey`. */
	listKey: string | undefined;
	error: Error | null;
	setFirstVisibleIndex(rowIndex: number): void;
	refetch(): void;
}

/**
 * `useDatabaseQuery` for a long list. It holds and refetches only the pages around the first
 * visible row, so neither memory nor the cost of a refetch grows with the scroll position.
 */
export function usePagedDatabaseQuery<Row>({
	queryKey,
	tables,
	read,
}: DatabaseQuery<(context: AppContext, range: RowRange) => Promise<Row[]>>): PagedRows<Row> {
	const context = useAppContext();
	const listKey = hashKey(queryKey);
	const [position, setPosition] = useState({ listKey, pageIndex: 0 });
	if (position.listKey !== listKey) {
		setPosition({ listKey, pageIndex: 0 });
	}

	const range = getWindowRange(position.pageIndex);
	const { data, error, refetch } = useQuery({
		queryKey: [...queryKey, range],
		queryFn: async () => ({ listKey, range, rows: await read(context, range) }),
		placeholderData: keepPreviousData,
		structuralSharing: reuseUnchangedData,
		gcTime: WINDOW_CACHE_TIME_MS,
		meta: { tableNames: tables.map(getTableName) },
		subscribed: use(ScreenFocusContext),
	});

	function setFirstVisibleIndex(rowIndex: number): void {
		const pageIndex = getPageIndex(rowIndex);
		setPosition((current) =>
			current.pageIndex === pageIndex ? current : { ...current, pageIndex },
		);
	}

	return {
		rows: data && expandWindow(data.range, data.rows),
		listKey: data?.listKey,
		error,
		setFirstVisibleIndex,
		refetch: () => refetch(),
	};
}
