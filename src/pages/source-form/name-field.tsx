import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField, type FormFieldProps } from "./form-field";

/** The optional name under which a source or link is listed. */
export function NameField<Values extends FieldValues>(
	fieldProps: Omit<FormFieldProps<Values>, "label">,
): ReactNode {
	const { t } = useTranslation();
	return (
		<FormField
			label={t("common.name.label")}
			placeholder={t("sourceForm.optional")}
			autoCapitalize="sentences"
			{...fieldProps}
		/>
	);
}
