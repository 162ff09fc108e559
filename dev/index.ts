import "@expo/metro-runtime";
import "./browser/browser-fixes";
import "./browser/long-press-click";
import { createAppContext } from "~/domain/app-context";
import { registerApp } from "~/register-app";
import { needsPhoneFrame, showPhoneFrame } from "./browser/phone-frame";
import { seedScenario, selectScenario } from "./scenarios/scenarios";
import { connectToHost } from "./stand-ins/host-connection";
import { createPreviewServices } from "./stand-ins/preview-services";

if (needsPhoneFrame()) {
	showPhoneFrame();
} else {
	const scenario = selectScenario();
	registerApp(async () => {
		const { device, servers } = await connectToHost();
		const context = await createAppContext(await createPreviewServices(scenario, device));
		await seedScenario(context, scenario, servers);
		return context;
	});
}
