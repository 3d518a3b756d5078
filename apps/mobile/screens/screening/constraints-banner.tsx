import { useNavigation } from "@react-navigation/native"
import CloudOff from "lucide-react-native/icons/cloud-off"
import type { ReactNode } from "react"
import { Banner } from "@/components/ui/banner"
import { useProjectConstraints } from "@/hooks/use-project-constraints"

interface ConstraintsBannerProps {
  projectId: string
  className?: string
}

/** Shown while the phone lacks the region data. It opens the screen with the cause and a retry. */
export function ConstraintsBanner({ projectId, className }: ConstraintsBannerProps): ReactNode {
  const navigation = useNavigation()
  const { constraints, regionConstraints, downloadError } = useProjectConstraints(projectId)
  if (!constraints || regionConstraints) return null

  const cause = downloadError ? "could not be downloaded" : "are not on this phone yet"
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      message={`The project's constraints ${cause}. Less land may be buildable than shown.`}
      onPress={() => navigation.navigate("ConstraintLayers", { projectId })}
      className={className}
    />
  )
}
