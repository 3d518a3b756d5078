import type { AreaGeometry, BoundingBox, GeoPoint } from "@acrewatt/domain/geometry"
import { getMetresPerPoint, type MapCamera } from "@acrewatt/domain/maps/viewport"
import { getAreaHa } from "@acrewatt/geo/measurement"
import { findOutlineProblem } from "@acrewatt/geo/outline/validation"
import { compact, identity } from "es-toolkit"
import { type ReactNode, useMemo, useRef, useState } from "react"
import { useAction } from "@/hooks/use-action"
import { useDiscardPrompt } from "@/hooks/use-discard-prompt"
import { useThemeColors } from "@/hooks/use-theme-colors"
import { requestConfirmation } from "@/lib/confirmation"
import type { MapOverlay, MapPress } from "@/services/map-services"
import { CrosshairScreen } from "./crosshair-screen"
import { findNearestVertex, toDraftGeometry } from "./outline-draft"
import { OutlinePanel } from "./outline-panel"
import { createGuideOverlay, createSketchOverlay } from "./overlays/sketch-overlay"
import type { MapHandle } from "./themed-map"
import { useOutlineDraft } from "./use-outline-draft"

/** A tap within this many points of a vertex selects it. */
const VERTEX_TOUCH_RADIUS = 24
const SNAP_RADIUS = 12

interface OutlineEditorProps {
  title: string
  initialGeometry: AreaGeometry | null
  initialBounds: BoundingBox
  /** Context under the outline, such as the project's boundary. Memoise each. */
  overlays?: MapOverlay[]
  maxVertexCount?: number
  /** Memoise this. Returns why a geometrically valid outline is refused, or null. */
  findProblem?: (geometry: AreaGeometry) => string | null
  /** Returns the position to use for `point`, such as a neighbour's corner within `radiusM`. */
  snapPoint?: (point: GeoPoint, radiusM: number) => GeoPoint
  finishLabel?: string
  /** A rejection is shown to the user, and the outline is kept. */
  onFinish: (geometry: AreaGeometry) => void | Promise<void>
  onCancel: () => void
}

/** Covers its parent, which is the whole screen. It asks before edits are discarded. */
export function OutlineEditor({
  title,
  initialGeometry,
  initialBounds,
  overlays = [],
  maxVertexCount,
  findProblem,
  snapPoint = identity,
  finishLabel = "Finish",
  onFinish,
  onCancel,
}: OutlineEditorProps): ReactNode {
  const mapRef = useRef<MapHandle>(null)
  const colors = useThemeColors()
  const [camera, setCamera] = useState<MapCamera>()
  const metresPerPoint = camera ? getMetresPerPoint(camera) : 0
  const outline = useOutlineDraft(initialGeometry)
  const { draft, selectedVertex } = outline
  const setCanClose = useDiscardPrompt(outline.hasEdits)

  const geometry = useMemo(() => toDraftGeometry(draft), [draft])
  const problem = useMemo(
    () => findOutlineProblem(geometry, maxVertexCount),
    [geometry, maxVertexCount],
  )
  const areaHa = useMemo(() => (problem ? null : getAreaHa(geometry)), [problem, geometry])
  const errorMessage = useMemo(
    () => problem?.message ?? findProblem?.(geometry),
    [problem, findProblem, geometry],
  )
  const isClosed = problem?.kind !== "too_few_vertices"
  const isInvalid = isClosed && Boolean(errorMessage)
  const sketchOverlay = useMemo(() => {
    const lines = draft.map((ring) => ring.points)
    const highlight = selectedVertex?.point ?? problem?.position
    return createSketchOverlay(
      { lines, area: isClosed ? geometry : null, isInvalid, highlight },
      colors,
    )
  }, [draft, geometry, isClosed, isInvalid, selectedVertex, problem, colors])

  const finish = useAction(async () => {
    // `onFinish` navigates away before it resolves.
    setCanClose(true)
    try {
      await onFinish(geometry)
    } catch (error) {
      setCanClose(false)
      throw error
    }
  })

  const cancel = useAction(async () => {
    const canClose =
      !outline.hasEdits ||
      (await requestConfirmation({
        title: "Discard this drawing?",
        message: "Your changes to the outline will be lost.",
        confirmLabel: "Discard",
        cancelLabel: "Keep drawing",
        isDestructive: true,
      }))
    if (!canClose) return
    setCanClose(true)
    onCancel()
  })

  function applySnappedPoint(point: GeoPoint): void {
    outline.applyPoint(snapPoint(point, SNAP_RADIUS * metresPerPoint))
  }

  function handlePress({ point }: MapPress): void {
    const touchRadiusM = VERTEX_TOUCH_RADIUS * metresPerPoint
    const vertex = selectedVertex ? undefined : findNearestVertex(draft, point, touchRadiusM)
    if (vertex) outline.selectVertex(vertex)
    else applySnappedPoint(point)
  }

  function listGuidePoints(): GeoPoint[] {
    if (selectedVertex)
      return compact([selectedVertex.previous, camera?.center, selectedVertex.next])
    return initialGeometry ? [] : compact([draft[0]?.points.at(-1), camera?.center])
  }

  return (
    <CrosshairScreen
      mapRef={mapRef}
      title={title}
      errorMessage={isInvalid ? errorMessage : null}
      initialBounds={initialBounds}
      overlays={[...overlays, createGuideOverlay(listGuidePoints(), colors), sketchOverlay]}
      onPress={handlePress}
      onCameraChange={setCamera}
      onClose={cancel.run}
    >
      <OutlinePanel
        outline={outline}
        areaHa={areaHa}
        onApplyCrosshair={() => camera && applySnappedPoint(camera.center)}
        finishButton={{
          label: finishLabel,
          isDisabled: Boolean(errorMessage),
          isLoading: finish.isPending,
          onPress: finish.run,
        }}
      />
    </CrosshairScreen>
  )
}
