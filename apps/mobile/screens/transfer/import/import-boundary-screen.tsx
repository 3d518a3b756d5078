import type { AreaGeometry } from "@acrewatt/domain/geometry"
import type { FeatureLayer } from "@acrewatt/formats/features/feature-layer"
import { buildBoundary, splitIntoAreas } from "@acrewatt/formats/import/build-boundary"
import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useStepStack } from "@/components/import/step-stack"
import { NoAccessScreen } from "@/components/no-access-screen"
import { useAccess } from "@/hooks/use-access"
import { publishImportedBoundary } from "@/hooks/use-boundary-import"
import { getErrorMessage } from "@/lib/error-message"
import { showErrorToast } from "@/lib/toast"
import { BoundaryStep } from "./boundary-step"
import { ImportFlow } from "./import-flow"
import { IMPORT_TARGETS } from "./import-targets"
import { LayersStep } from "./layers-step"

export function ImportBoundaryScreen(): ReactNode {
  const navigation = useNavigation()
  const stack = useStepStack()
  const { title, action } = IMPORT_TARGETS.boundary
  const access = useAccess(action)

  function chooseAreas(layers: FeatureLayer[]): void {
    const areas = splitIntoAreas(layers)
    if (areas.length > 1)
      stack.pushStep(<LayersStep noun="area" layers={areas} onSelect={showBoundary} />)
    else showBoundary(layers)
  }

  function showBoundary(layers: FeatureLayer[]): void {
    try {
      const result = buildBoundary(layers)
      stack.pushStep(
        <BoundaryStep result={result} onConfirm={() => returnBoundary(result.boundary)} />,
      )
    } catch (error) {
      showErrorToast(getErrorMessage(error))
    }
  }

  function returnBoundary(boundary: AreaGeometry): void {
    navigation.goBack()
    publishImportedBoundary(boundary)
  }

  if (!access.isAllowed) return <NoAccessScreen title={title} reason={access.reason} />
  return <ImportFlow target="boundary" stack={stack} onLayersChosen={chooseAreas} />
}
