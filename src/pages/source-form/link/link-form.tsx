import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { addLink } from "~/domain/links/add-link";
import { MAX_LINK_TITLE_LENGTH } from "~/domain/links/edit-link";
import { IconButton } from "~/primitives/icon-button";
import { PasteIcon } from "~/primitives/icons";
import { useWorkflow } from "~/queries/use-workflow";
import { AddressField } from "../address-field";
import { addressSchema, optionalTextSchema } from "../field-schemas";
import { NameField } from "../name-field";
import { SourceForm } from "../source-form";
import { useSourceForm } from "../use-source-form";
import { StrmImportButton } from "./strm-import-button";

const schema = z.object({ address: addressSchema, title: optionalTextSchema });

export function LinkForm(): ReactNode {
	const { t } = useTranslation();
	const form = useSourceForm({
		schema,
		defaultValues: { address: "", title: "" },
		errorFields: { default: "address" },
		connect: (context, values, signal) =>
			addLink(context, { ...values, sourceName: t("links.sourceName"), signal }),
	});
	const pasting = useWorkflow(async (context) => {
		const address = (await context.readClipboardText()).trim() || form.getValues("address");
		form.setValue("address", address, { shouldDirty: true, shouldValidate: true });
	});

	return (
		<SourceForm
			form={form}
			title={t("sourceForm.choices.link.title")}
			submitLabel={t("links.add")}
			secondaryAction={<StrmImportButton isDisabled={form.isBusy} onImported={form.closeForm} />}
			footnote={t("links.footnote")}
		>
			<AddressField
				form={form}
				name="address"
				textKey="links"
				trailing={
					<IconButton
						icon={PasteIcon}
						label={t("links.paste")}
						isDisabled={form.isBusy}
						onPress={pasting.mutate}
					/>
				}
			/>
			<NameField form={form} name="title" maxLength={MAX_LINK_TITLE_LENGTH} />
		</SourceForm>
	);
}
