import {
	type UseMutationOptions,
	type UseMutationResult,
	useMutation,
} from "@tanstack/react-query";
import type { AppContext } from "~/domain/app-context";
import { useAppContext } from "~/state/app-context";

/** Runs a domain function as a mutation. A failure shows a toast unless `meta.hasInlineError` is set. */
export function useWorkflow<Result, Input = void>(
	workflow: (context: AppContext, input: Input) => Promise<Result>,
	options?: Omit<UseMutationOptions<Result, Error, Input>, "mutationFn">,
): UseMutationResult<Result, Error, Input> {
	const context = useAppContext();
	return useMutation({ ...options, mutationFn: (input) => workflow(context, input) });
}
