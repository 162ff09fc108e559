import { router } from "expo-router";
import type { ReactNode } from "react";
import { useFormContext, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDiscardConfirmation } from "~/components/navigation/use-discard-confirmation";
import { Screen } from "~/components/screen/screen";
import { saveChannelDraft } from "~/domain/channels/channels";
import type { ChannelDraft } from "~/models/channel";
import { Button } from "~/primitives/button";
import { useWorkflow } from "~/queries/use-workflow";
import { useDraftEntries } from "./channel-form";
import { EntryList } from "./entry-list";

export function ChannelEditorPage(): ReactNode {
	const { t } = useTranslation();
	const { handleSubmit } = useFormContext<ChannelDraft>();
	const [entries] = useDraftEntries();
	const allowClosing = useDiscardConfirmation(useFormState().isDirty, "channels.discard");
	const saving = useWorkflow(saveChannelDraft);

	function closeEditor(): void {
		allowClosing();
		router.back();
	}

	const saveButton = (
		<Button
			size="small"
			label={t("common.save")}
			isBusy={saving.isPending || saving.isSuccess}
			onPress={handleSubmit((draft) => saving.mutate(draft, { onSuccess: closeEditor }))}
		/>
	);
	return (
		<Screen title={t("channels.edit")} backdropItem={entries[0]?.item} actions={saveButton}>
			<EntryList />
		</Screen>
	);
}
