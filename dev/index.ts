import "@expo/metro-runtime";
import "./browser/browser-fixes";
import { createAppContext } from "~/domain/app-context";
import { registerApp } from "~/register-app";
import { needsPhoneFrame, showPhoneFrame } from "./browser/phone-frame";
import { seedScenario, selectScenario } from "./scenarios/scenarios";
import { createPreviewServices } from "./stand-ins/preview-services";

if (needsPhoneFrame()) {
	showPhoneFrame();
} else {
	const scenario = selectScenario();
	registerApp(async () => {
		const context = await createAppContext(await createPreviewServices(scenario));
		await seedScenario(context, scenario);
		return context;
	});
}
