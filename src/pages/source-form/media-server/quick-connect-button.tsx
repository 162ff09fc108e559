import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { connectByQuickConnect } from "~/domain/connections/connect-by-quick-connect";
import { connectWithPermission } from "~/domain/connections/local-network-access";
import type { ServerType } from "~/models/server-type";
import { Button } from "~/primitives/button";
import { useWorkflow } from "~/queries/use-workflow";
import { useSheet } from "~/state/sheet";
import type { SourceFormControls, SourceFormProps } from "../use-source-form";
import type { MediaServerValues } from "./media-server-schema";
import { QuickConnectSheet } from "./quick-connect-sheet";

interface QuickConnectButtonProps extends SourceFormProps {
	form: SourceFormControls<MediaServerValues>;
	onTypeDetected(type: ServerType): void;
}

export function QuickConnectButton({
	form,
	source,
	onTypeDetected,
}: QuickConnectButtonProps): ReactNode {
	const { t } = useTranslation();
	const { openSheet, closeSheet } = useSheet();
	const abortController = useRef<AbortController>(null);
	useEffect(() => () => abortController.current?.abort(), []);

	const connection = useWorkflow(
		(context, { signal, onCode }: { signal: AbortSignal; onCode(code: string): void }) =>
			connectWithPermission(context, () =>
				connectByQuickConnect(context, {
					...form.getValues(),
					source,
					signal,
					onTypeDetected,
					onCode,
				}),
			),
		{ meta: { hasInlineError: true } },
	);

	async function startConnection(): Promise<void> {
		if (!(await form.trigger("address"))) {
			return;
		}
		Keyboard.dismiss();
		const controller = new AbortController();
		abortController.current = controller;

		function cancelConnection(): void {
			// Resetting first detaches the callbacks below, so the abort shows no error.
			connection.reset();
			controller.abort();
		}

		connection.mutate(
			{
				signal: controller.signal,
				onCode: (code) => openSheet(<QuickConnectSheet code={code} onClose={cancelConnection} />),
			},
			{ onSuccess: form.closeForm, onError: form.showError, onSettled: closeSheet },
		);
	}

	return (
		<Button
			label={t("mediaServer.quickConnect.action")}
			variant="tonal"
			isBusy={connection.isPending}
			isDisabled={form.isBusy}
			onPress={startConnection}
		/>
	);
}
