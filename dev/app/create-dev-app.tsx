import type { ComponentType } from "react"
import { createApp } from "@/create-app"
import type { Services } from "@/services/services"
import { addFakes } from "./add-fakes"
import { DevMenu } from "./dev-menu"

export function createDevApp(realServices: Services): ComponentType {
  const services = addFakes(realServices)
  const App = createApp(() => services)

  return function DevApp() {
    return (
      <>
        <App />
        <DevMenu services={services} />
      </>
    )
  }
}
