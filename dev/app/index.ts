import "./global.css"
import "@/services/device/intl-polyfills"
import { registerRootComponent } from "expo"
import { createAuthPersistence } from "@/services/device/auth-persistence"
import { createDeviceServices } from "@/services/device/create-device-services"
import { createEmulatorClients } from "../emulator-clients"
import { createDevApp } from "./create-dev-app"
import { DEV_CONFIG } from "./dev-config"

const firebase = createEmulatorClients(createAuthPersistence())

registerRootComponent(createDevApp(createDeviceServices(DEV_CONFIG, firebase)))
