import { type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { IconButton } from "~/primitives/icon-button";
import { HidePasswordIcon, ShowPasswordIcon } from "~/primitives/icons";
import { FormField, type FormFieldProps } from "./form-field";

export function PasswordField<Values extends FieldValues>(
	fieldProps: Omit<FormFieldProps<Values>, "label">,
): ReactNode {
	const { t } = useTranslation();
	const [isRevealed, setIsRevealed] = useState(false);
	return (
		<FormField
			label={t("sourceForm.password")}
			placeholder={fieldProps.form.hasSavedSecret ? t("sourceForm.keepPassword") : undefined}
			autoComplete="current-password"
			secureTextEntry={!isRevealed}
			trailing={
				<IconButton
					icon={isRevealed ? HidePasswordIcon : ShowPasswordIcon}
					label={t(isRevealed ? "sourceForm.hidePassword" : "sourceForm.showPassword")}
					onPress={() => setIsRevealed(!isRevealed)}
				/>
			}
			{...fieldProps}
		/>
	);
}
