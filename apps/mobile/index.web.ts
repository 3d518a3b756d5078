import "./global.css"
import { registerRootComponent } from "expo"
import { browserLocalPersistence } from "firebase/auth"
import { createApp } from "@/create-app"
import { readAppConfig } from "@/lib/app-config"
import { createBrowserServices } from "@/services/browser/create-browser-services"
import { createFirebaseClients } from "@/services/firebase/firebase-clients"
import type { Services } from "@/services/services"

function createServices(): Services {
  const config = readAppConfig()
  return createBrowserServices(
    config,
    createFirebaseClients(config.firebase, browserLocalPersistence),
  )
}

registerRootComponent(createApp(createServices))
