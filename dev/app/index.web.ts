import "./global.css"
import { registerRootComponent } from "expo"
import { browserLocalPersistence } from "firebase/auth"
import { createBrowserServices } from "@/services/browser/create-browser-services"
import { createEmulatorClients } from "../emulator-clients"
import { createDevApp } from "./create-dev-app"
import { DEV_CONFIG } from "./dev-config"
import { createLoopbackNetwork } from "./loopback-network"

const firebase = createEmulatorClients(browserLocalPersistence)
const services = createBrowserServices(DEV_CONFIG, firebase)
const network = createLoopbackNetwork(services.network)

registerRootComponent(createDevApp({ ...services, network }))
