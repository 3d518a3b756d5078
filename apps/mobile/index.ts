import "./global.css"
import "@/services/device/intl-polyfills"
import { registerRootComponent } from "expo"
import { createApp } from "@/create-app"
import { readAppConfig } from "@/lib/app-config"
import { createAuthPersistence } from "@/services/device/auth-persistence"
import { createDeviceServices } from "@/services/device/create-device-services"
import { createFirebaseClients } from "@/services/firebase/firebase-clients"
import type { Services } from "@/services/services"

function createServices(): Services {
  const config = readAppConfig()
  return createDeviceServices(
    config,
    createFirebaseClients(config.firebase, createAuthPersistence()),
  )
}

registerRootComponent(createApp(createServices))
