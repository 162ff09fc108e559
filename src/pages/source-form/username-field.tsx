import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField, type FormFieldProps } from "./form-field";

export function UsernameField<Values extends FieldValues>(
	fieldProps: Omit<FormFieldProps<Values>, "label">,
): ReactNode {
	const { t } = useTranslation();
	return <FormField label={t("sourceForm.username")} autoComplete="username" {...fieldProps} />;
}
