import { createDeviceServices } from "~/adapters/device-services";
import { createAppContext } from "~/domain/app-context";
import { registerApp } from "~/register-app";

registerApp(() => createAppContext(createDeviceServices()));
