import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { connectSmb } from "~/domain/connections/connect-smb";
import { SegmentedControl } from "~/primitives/segmented-control";
import { AddressField } from "../address-field";
import { FormField } from "../form-field";
import { LOGIN_ERROR_FIELDS } from "../login-values";
import { NameField } from "../name-field";
import { PasswordField } from "../password-field";
import { SourceForm } from "../source-form";
import { type SourceFormControls, type SourceFormProps, useSourceForm } from "../use-source-form";
import { UsernameField } from "../username-field";
import {
	getDefaultValues,
	type SmbFormValues,
	smbFormSchema,
	splitAddressField,
} from "./smb-form-values";

const ERROR_FIELDS = {
	...LOGIN_ERROR_FIELDS,
	directory_not_found: "sharePath",
	forbidden: "sharePath",
	guest_refused: "sharePath",
	share_not_found: "sharePath",
	share_required: "sharePath",
} as const;

export function SmbForm({ source }: SourceFormProps): ReactNode {
	const { t } = useTranslation();
	const form = useSourceForm({
		source,
		schema: smbFormSchema,
		defaultValues: getDefaultValues(source),
		errorFields: ERROR_FIELDS,
		connect: (context, values, signal) => connectSmb(context, { ...values, source, signal }),
	});
	const { field: access } = useController({
		control: form.control,
		name: "access",
		rules: { deps: "sharePath" },
	});
	const hasAccount = access.value === "account";

	return (
		<SourceForm
			form={form}
			title={t("sources.types.smb")}
			footnote={hasAccount ? undefined : t("smb.guestNote")}
			submitLabel={t(form.isSignedIn ? "common.save" : "sourceForm.connect")}
		>
			<AddressField
				form={form}
				name="address"
				nextName="sharePath"
				textKey="smb"
				onBlur={() => splitAddressField(form)}
			/>
			<FormField
				form={form}
				name="sharePath"
				nextName={hasAccount ? "username" : undefined}
				label={t("smb.share")}
				placeholder={t("smb.shareExample")}
			/>
			<SegmentedControl
				label={t("smb.access")}
				options={[
					{ value: "account", label: t("smb.account") },
					{ value: "guest", label: t("smb.guest") },
				]}
				value={access.value}
				onChange={access.onChange}
			/>
			{hasAccount && <AccountFields form={form} />}
			<NameField form={form} name="name" />
		</SourceForm>
	);
}

function AccountFields({ form }: { form: SourceFormControls<SmbFormValues> }): ReactNode {
	const { t } = useTranslation();
	return (
		<>
			<UsernameField form={form} name="username" nextName="password" />
			<PasswordField form={form} name="password" />
			<FormField
				form={form}
				name="domain"
				label={t("smb.domain")}
				placeholder={t("sourceForm.optional")}
			/>
		</>
	);
}
