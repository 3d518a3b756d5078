import { CommonActions, useNavigation } from "@react-navigation/native"
import { isUndefined, omitBy } from "es-toolkit"
import { useServices } from "@/hooks/use-services"
import type { WidgetLink } from "./catalog/widget-content"

export type OpenLink = (link: WidgetLink) => void

export function useOpenLink(projectId: string): OpenLink {
  const navigation = useNavigation()
  const services = useServices()

  return function openLink({ route, ...linkParams }) {
    const filters = omitBy(linkParams, isUndefined)
    if (route === "Field" || route === "Documents" || route === "Map") {
      // A new linkId remounts the tab, so that an earlier search does not shorten the list.
      const params = { ...filters, linkId: services.createId() }
      navigation.navigate("ProjectHome", { projectId, screen: route, params }, { pop: true })
    } else {
      navigation.dispatch(CommonActions.navigate(route, { projectId, ...filters }))
    }
  }
}
