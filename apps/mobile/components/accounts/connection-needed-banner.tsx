import CloudOff from "lucide-react-native/icons/cloud-off"
import type { ReactNode } from "react"
import { Banner } from "@/components/ui/banner"
import { useIsOffline } from "@/hooks/use-workspace"

/** For screens whose changes are not queued. */
export function ConnectionNeededBanner(): ReactNode {
  if (!useIsOffline()) return null
  return <Banner icon={CloudOff} message="You are offline. Changes here need a connection." />
}
