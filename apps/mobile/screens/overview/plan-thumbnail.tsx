import type { Project } from "@acrewatt/domain/projects/project"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useMemo } from "react"
import { Pressable } from "react-native"
import Svg, { Path } from "react-native-svg"
import { guardAgainstDoubleTap } from "@/components/ui/double-tap-guard"
import { useDocuments } from "@/hooks/use-documents"
import { getToneColor, useThemeColors } from "@/hooks/use-theme-colors"
import { buildOutlinePath } from "@/lib/outline-path"
import { LEASE_STATUS_TONES, SITE_STATUS_TONES } from "@/lib/tones"

const SIZE = 88
/** Paths are built for a larger square, whose margin is cropped. */
const CROP_MARGIN = 10
const PATH_SIZE = SIZE + 2 * CROP_MARGIN
/** More areas than this are indistinguishable at `SIZE`, so only the boundary is drawn. */
const MAX_AREA_COUNT = 300

/** The boundary with its parcels, or else its sites, in their status colours. It opens the map. */
export function PlanThumbnail({ project: { id, boundary } }: { project: Project }): ReactNode {
  const navigation = useNavigation()
  const colors = useThemeColors()
  const parcels = useDocuments(id, "parcels")
  const sites = useDocuments(id, "sites")

  const shapes = useMemo(() => {
    const areas =
      parcels.length > 0
        ? parcels.map(({ geometry, leaseStatus }) => ({
            geometry,
            tone: LEASE_STATUS_TONES[leaseStatus],
          }))
        : sites.map(({ geometry, status }) => ({ geometry, tone: SITE_STATUS_TONES[status] }))
    if (areas.length > MAX_AREA_COUNT) return []
    const bounds = getBoundingBox(boundary)
    return areas.map(({ geometry, tone }) => ({
      path: buildOutlinePath(geometry, PATH_SIZE, bounds),
      tone,
    }))
  }, [parcels, sites, boundary])

  return (
    <Pressable
      role="button"
      aria-label="Open the map"
      onPress={guardAgainstDoubleTap(() =>
        navigation.navigate("ProjectHome", { projectId: id, screen: "Map" }),
      )}
      className="overflow-hidden rounded-xl border border-border bg-map-land active:opacity-70"
    >
      <Svg width={SIZE} height={SIZE} viewBox={`${CROP_MARGIN} ${CROP_MARGIN} ${SIZE} ${SIZE}`}>
        {shapes.map(({ path, tone }, index) => (
          <Path
            key={index}
            d={path}
            fill={getToneColor(colors, tone)}
            fillOpacity={0.55}
            fillRule="evenodd"
            stroke={colors.mapLand}
            strokeWidth={0.6}
          />
        ))}
        <Path
          d={buildOutlinePath(boundary, PATH_SIZE)}
          fill="none"
          stroke={colors.foreground}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </Pressable>
  )
}
