import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField, type FormFieldProps } from "./form-field";

interface AddressFieldProps<Values extends FieldValues>
	extends Omit<FormFieldProps<Values>, "label"> {
	/** The translations that hold `address` and `addressExample`. */
	textKey: "links" | "mediaServer" | "smb" | "sourceForm.webdav";
}

export function AddressField<Values extends FieldValues>({
	textKey,
	...fieldProps
}: AddressFieldProps<Values>): ReactNode {
	const { t } = useTranslation();
	return (
		<FormField
			label={t(`${textKey}.address`)}
			placeholder={t(`${textKey}.addressExample`)}
			inputMode="url"
			{...fieldProps}
		/>
	);
}
