import { listDataGapNames } from "@acrewatt/domain/screening/data-gaps"
import type { SiteAssessment } from "@acrewatt/domain/screening/site-assessment"
import { useNavigation } from "@react-navigation/native"
import CircleX from "lucide-react-native/icons/circle-x"
import CloudOff from "lucide-react-native/icons/cloud-off"
import OctagonAlert from "lucide-react-native/icons/octagon-alert"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { Banner } from "@/components/ui/banner"
import { useProjectConstraints } from "@/hooks/use-project-constraints"

/** The findings and the gaps in the data that qualify a site's figures. */
export function SiteNotices({ assessment }: { assessment: SiteAssessment }): ReactNode {
  const navigation = useNavigation()
  const { projectId, rejectionReason } = assessment.site
  const { regionConstraints } = useProjectConstraints(projectId)
  const gapNames = listDataGapNames(assessment)
  const gapCause = regionConstraints
    ? `No data covers this site for ${gapNames.join(", ")}.`
    : "The project's constraints are not on this phone yet."

  return (
    <>
      {rejectionReason ? <Banner icon={CircleX} message={`Rejected: ${rejectionReason}`} /> : null}
      {assessment.blockingFindings.length > 0 && (
        <Banner
          tone="danger"
          icon={OctagonAlert}
          message={assessment.blockingFindings.join(" · ")}
        />
      )}
      {gapNames.length > 0 && (
        <Banner
          tone="warning"
          icon={regionConstraints ? TriangleAlert : CloudOff}
          message={`${gapCause} Less land may be buildable than shown.`}
          onPress={() => navigation.navigate("ConstraintLayers", { projectId })}
        />
      )}
    </>
  )
}
