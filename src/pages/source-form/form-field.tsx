import type { ReactNode } from "react";
import { type FieldValues, type Path, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ErrorCode } from "~/models/app-error";
import { TextField, type TextFieldProps } from "~/primitives/text-field";
import type { SourceFormControls } from "./use-source-form";

export interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
	form: SourceFormControls<Values>;
	name: Path<Values>;
	/** The field that the return key moves to. Without it, the return key submits the form. */
	nextName?: Path<Values>;
}

export function FormField<Values extends FieldValues>({
	form,
	name,
	nextName,
	...textFieldProps
}: FormFieldProps<Values>): ReactNode {
	const { t } = useTranslation();
	const {
		field: { ref: registerInput, value, onChange, onBlur },
		fieldState,
	} = useController({ control: form.control, name });
	const errorCode = fieldState.error?.message as ErrorCode | undefined;

	return (
		<TextField
			ref={registerInput}
			value={value}
			error={errorCode && t(`errors.${errorCode}.title`)}
			errorHint={errorCode && t(`errors.${errorCode}.hint`)}
			autoCapitalize="none"
			autoCorrect={false}
			returnKeyType={nextName ? "next" : "go"}
			submitBehavior="submit"
			onChangeText={onChange}
			onBlur={onBlur}
			onSubmitEditing={() => (nextName ? form.setFocus(nextName) : form.submitForm())}
			{...textFieldProps}
		/>
	);
}
