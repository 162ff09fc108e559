import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type ZodString, z } from "zod";
import type { AppContext } from "~/domain/app-context";
import { Button } from "~/primitives/button";
import { TextField } from "~/primitives/text-field";
import { useWorkflow } from "~/queries/use-workflow";
import { useSheet } from "~/state/sheet";
import { getNameErrorText } from "~/translations/name-error-text";
import { SheetBody, SheetSection } from "./sheet-body";

export interface NameSheetProps {
	title: string;
	initialName?: string;
	/** The domain's rule for this name: trimmed, not blank, with a maximum length. */
	nameSchema: ZodString;
	/** The sheet stays open and busy until this resolves. */
	onSave(context: AppContext, name: string): Promise<unknown>;
}

/** Asks for the name of something that is being created or renamed. */
export function NameSheet({
	title,
	initialName = "",
	nameSchema,
	onSave,
}: NameSheetProps): ReactNode {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const saving = useWorkflow(onSave);
	const { control, handleSubmit } = useForm({
		resolver: zodResolver(z.object({ name: nameSchema })),
		defaultValues: { name: initialName },
	});
	const { field, fieldState } = useController({ control, name: "name" });
	const submitForm = handleSubmit(({ name }) => saving.mutate(name, { onSuccess: closeSheet }));

	return (
		<SheetBody title={title}>
			<SheetSection>
				<TextField
					label={t("common.name.label")}
					isInSheet
					autoFocus
					selectTextOnFocus
					returnKeyType="done"
					value={field.value}
					error={fieldState.error && getNameErrorText(fieldState.error, nameSchema)}
					onChangeText={field.onChange}
					onSubmitEditing={() => submitForm()}
				/>
			</SheetSection>
			<SheetSection>
				<Button
					label={t("common.save")}
					isBusy={saving.isPending || saving.isSuccess}
					onPress={submitForm}
				/>
			</SheetSection>
		</SheetBody>
	);
}
