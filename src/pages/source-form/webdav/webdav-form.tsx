import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { connectWebDav } from "~/domain/connections/connect-webdav";
import { addressSchema, optionalTextSchema, passwordSchema } from "../field-schemas";
import { FormField } from "../form-field";
import { NameField } from "../name-field";
import { PasswordField } from "../password-field";
import { SourceForm } from "../source-form";
import { type SourceFormProps, useSourceForm } from "../use-source-form";
import { UsernameField } from "../username-field";

const schema = z.object({
	address: addressSchema,
	username: optionalTextSchema,
	password: passwordSchema,
	name: optionalTextSchema,
});

export function WebDavForm({ source }: SourceFormProps): ReactNode {
	const { t } = useTranslation();
	const form = useSourceForm({
		source,
		schema,
		defaultValues: {
			address: source?.baseUrl ?? "",
			username: source?.username ?? "",
			password: "",
			name: source?.name ?? "",
		},
		errorFields: { default: "address", auth_failed: "password", password_required: "password" },
		connect: (context, values, signal) => connectWebDav(context, { ...values, source, signal }),
	});

	return (
		<SourceForm
			form={form}
			title={t("sources.types.webdav")}
			submitLabel={t(form.isSignedIn ? "common.save" : "sourceForm.connect")}
		>
			<FormField
				form={form}
				name="address"
				nextName="username"
				label={t("sourceForm.webdav.address")}
				placeholder={t("sourceForm.webdav.addressExample")}
				inputMode="url"
			/>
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
