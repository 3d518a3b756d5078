import { listDataGapNames, SPARSE_SLOPES_MESSAGE } from "@acrewatt/domain/screening/data-gaps"
import type { SiteAssessment } from "@acrewatt/domain/screening/site-assessment"
import { useNavigation } from "@react-navigation/native"
import CircleX from "lucide-react-native/icons/circle-x"
import OctagonAlert from "lucide-react-native/icons/octagon-alert"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { Banner } from "@/components/ui/banner"
import { useProjectConstraints } from "@/hooks/use-project-constraints"
import { ConstraintsBanner } from "./constraints-banner"

/** The findings and the gaps in the data that qualify a site's figures. */
export function SiteNotices({ assessment }: { assessment: SiteAssessment }): ReactNode {
  const navigation = useNavigation()
  const { projectId, rejectionReason } = assessment.site
  const { regionConstraints } = useProjectConstraints(projectId)
  const gapNames = listDataGapNames(assessment)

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
      <ConstraintsBanner projectId={projectId} />
      {regionConstraints && gapNames.length > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={`Not mapped here: ${gapNames.join(", ")}. Less land may be buildable than shown.`}
          onPress={() => navigation.navigate("ConstraintLayers", { projectId })}
        />
      )}
      {assessment.hasSparseSlopes && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={SPARSE_SLOPES_MESSAGE}
          onPress={() => navigation.navigate("ConstraintLayers", { projectId })}
        />
      )}
    </>
  )
}
