import { router } from "expo-router";
import { addLocalFolder } from "~/domain/sources/local-folders";
import { useWorkflow } from "~/queries/use-workflow";

/** Returns the function that opens the folder picker, and then the picked folder's Library. */
export function useFolderPicker(): () => void {
	const { mutate, isPending } = useWorkflow(addLocalFolder, {
		onSuccess: (source) => source && router.replace(`/library/${source.id}`),
	});
	return () => {
		// iOS rejects a second picker while the first is being presented.
		if (!isPending) {
			mutate();
		}
	};
}
