import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { connectMediaServer } from "~/domain/connections/connect-media-server";
import { SERVER_TYPES, type ServerType } from "~/models/server-type";
import { Button } from "~/primitives/button";
import { SegmentedControl } from "~/primitives/segmented-control";
import { showToast } from "~/primitives/toast";
import { AddressField } from "../address-field";
import { getLoginValues, LOGIN_ERROR_FIELDS } from "../login-values";
import { NameField } from "../name-field";
import { PasswordField } from "../password-field";
import { SourceForm } from "../source-form";
import { type SourceFormProps, useSourceForm } from "../use-source-form";
import { UsernameField } from "../username-field";
import { mediaServerSchema } from "./media-server-schema";
import { useQuickConnect } from "./use-quick-connect";

interface MediaServerFormProps extends SourceFormProps {
	initialType: ServerType;
}

export function MediaServerForm({ source, initialType }: MediaServerFormProps): ReactNode {
	const { t } = useTranslation();
	const [serverType, setServerType] = useState(initialType);

	function correctType(detectedType: ServerType): void {
		if (detectedType !== serverType) {
			setServerType(detectedType);
			showToast(t(`mediaServer.detected.${detectedType}`));
		}
	}

	const form = useSourceForm({
		source,
		schema: mediaServerSchema,
		defaultValues: getLoginValues(source),
		errorFields: LOGIN_ERROR_FIELDS,
		connect: (context, values, signal) =>
			connectMediaServer(context, { ...values, source, signal, onTypeDetected: correctType }),
	});
	const quickConnect = useQuickConnect(form, { source, onTypeDetected: correctType });

	return (
		<SourceForm
			form={form}
			title={t("sourceForm.choices.mediaServer.title")}
			submitLabel={t(form.isSignedIn ? "common.save" : "mediaServer.signIn")}
			secondaryAction={
				serverType === "server_a" && (
					<Button
						label={t("mediaServer.quickConnect.action")}
						variant="tonal"
						isBusy={quickConnect.isBusy}
						isDisabled={form.isBusy}
						onPress={quickConnect.startQuickConnect}
					/>
				)
			}
		>
			<SegmentedControl<ServerType>
				label={t("mediaServer.type")}
				options={SERVER_TYPES.map((value) => ({ value, label: t(`sources.types.${value}`) }))}
				value={serverType}
				onChange={setServerType}
			/>
			<AddressField form={form} name="address" nextName="username" textKey="mediaServer" />
			<UsernameField form={form} name="username" nextName="password" />
			<PasswordField form={form} name="password" />
			{source && <NameField form={form} name="name" />}
		</SourceForm>
	);
}
