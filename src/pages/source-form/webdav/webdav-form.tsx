import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { connectWebDav } from "~/domain/connections/connect-webdav";
import { AddressField } from "../address-field";
import { getLoginValues, LOGIN_ERROR_FIELDS, loginSchema } from "../login-values";
import { NameField } from "../name-field";
import { PasswordField } from "../password-field";
import { SourceForm } from "../source-form";
import { type SourceFormProps, useSourceForm } from "../use-source-form";
import { UsernameField } from "../username-field";

export function WebDavForm({ source }: SourceFormProps): ReactNode {
	const { t } = useTranslation();
	const form = useSourceForm({
		source,
		schema: loginSchema,
		defaultValues: getLoginValues(source),
		errorFields: LOGIN_ERROR_FIELDS,
		connect: (context, values, signal) => connectWebDav(context, { ...values, source, signal }),
	});

	return (
		<SourceForm
			form={form}
			title={t("sources.types.webdav")}
			submitLabel={t(form.isSignedIn ? "common.save" : "sourceForm.connect")}
		>
			<AddressField form={form} name="address" nextName="username" textKey="sourceForm.webdav" />
			<UsernameField
				form={form}
				name="username"
				nextName="password"
				placeholder={t("sourceForm.webdav.anonymous")}
			/>
			<PasswordField form={form} name="password" />
			<NameField form={form} name="name" />
		</SourceForm>
	);
}
