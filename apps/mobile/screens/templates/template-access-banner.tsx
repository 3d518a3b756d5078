import type { Access } from "@acrewatt/domain/accounts/access"
import Lock from "lucide-react-native/icons/lock"
import type { ReactNode } from "react"
import { ReadOnlyBanner } from "@/components/status-banners"
import { Banner } from "@/components/ui/banner"

export function TemplateAccessBanner({ access }: { access: Access }): ReactNode {
  if (access.isAllowed) return null
  if (access.cause === "plan") return <ReadOnlyBanner />
  return <Banner icon={Lock} message={`You cannot edit templates. ${access.reason}`} />
}
