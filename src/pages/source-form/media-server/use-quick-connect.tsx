import { Keyboard } from "react-native";
import { connectByQuickConnect } from "~/domain/connections/connect-by-quick-connect";
import { connectWithPermission } from "~/domain/connections/local-network-access";
import type { SignInRequest } from "~/domain/connections/media-server-sign-in";
import { useWorkflow } from "~/queries/use-workflow";
import { useSheet } from "~/state/sheet";
import { useAbortOnUnmount } from "../use-abort-on-unmount";
import type { SourceFormControls } from "../use-source-form";
import type { MediaServerValues } from "./media-server-schema";
import { QuickConnectSheet } from "./quick-connect-sheet";

interface QuickConnectControls {
	isBusy: boolean;
	startQuickConnect(): Promise<void>;
}

/** Signs in to the address in `form` by showing a code in a sheet. Closing the sheet cancels. */
export function useQuickConnect(
	form: SourceFormControls<MediaServerValues>,
	request: Pick<SignInRequest, "source" | "onTypeDetected">,
): QuickConnectControls {
	const { openSheet, closeSheet } = useSheet();
	const createAbortController = useAbortOnUnmount();

	const connection = useWorkflow(
		(context, controller: AbortController) =>
			connectWithPermission(context, () =>
				connectByQuickConnect(context, {
					...form.getValues(),
					...request,
					signal: controller.signal,
					onCode: (code) =>
						openSheet(<QuickConnectSheet code={code} onClose={() => controller.abort()} />),
				}),
			),
		{ meta: { hasInlineError: true } },
	);

	function handleError(error: unknown, { signal }: AbortController): void {
		if (!signal.aborted) {
			closeSheet();
			form.showError(error);
		}
	}

	async function startQuickConnect(): Promise<void> {
		if (await form.trigger("address")) {
			Keyboard.dismiss();
			connection.mutate(createAbortController(), {
				onSuccess(savedSource) {
					closeSheet();
					form.closeForm(savedSource);
				},
				onError: handleError,
			});
		}
	}

	return { isBusy: connection.isPending, startQuickConnect };
}
