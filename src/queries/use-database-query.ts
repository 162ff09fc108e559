import {
	type QueryKey,
	type UseQueryResult,
	useInfiniteQuery,
	useQuery,
} from "@tanstack/react-query";
import { getTableName, type Table } from "drizzle-orm";
import { use } from "react";
import type { AppContext } from "~/domain/app-context";
import { useAppContext } from "~/state/app-context";
import { ScreenFocusContext } from "~/state/screen-focus";

const PAGE_SIZE = 60;

interface DatabaseQuery<Read> {
	/** The hook's name followed by its arguments. */
	queryKey: QueryKey;
	/** Every table that `read` uses. A write to one of them refetches the query. */
	tables: Table[];
	read: Read;
}

/** Reads from the database and follows its changes while the screen is focused. */
export function useDatabaseQuery<Data>({
	queryKey,
	tables,
	read,
}: DatabaseQuery<(context: AppContext) => Promise<Data>>): UseQueryResult<Data> {
	const context = useAppContext();
	return useQuery({
		queryKey,
		queryFn: () => read(context),
		meta: { tableNames: tables.map(getTableName) },
		subscribed: use(ScreenFocusContext),
	});
}

export interface PagedRows<Row> {
	/** Undefined until the first page has loaded. */
	rows: Row[] | undefined;
	error: Error | null;
	loadNextPage(): void;
	refetch(): void;
}

type ReadPage<Row> = (
	context: AppContext,
	page: { offset: number; limit: number },
) => Promise<Row[]>;

/** `useDatabaseQuery` for a list that loads one page at a time. */
export function usePagedDatabaseQuery<Row>({
	queryKey,
	tables,
	read,
}: DatabaseQuery<ReadPage<Row>>): PagedRows<Row> {
	const context = useAppContext();
	const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
		queryKey,
		queryFn: ({ pageParam }) => read(context, { offset: pageParam, limit: PAGE_SIZE }),
		initialPageParam: 0,
		getNextPageParam: (lastPage, pages) =>
			lastPage.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE,
		meta: { tableNames: tables.map(getTableName) },
		subscribed: use(ScreenFocusContext),
	});
	return {
		rows: data?.pages.flat(),
		error,
		loadNextPage: () => hasNextPage && fetchNextPage(),
		refetch: () => refetch(),
	};
}
