import { buildDelete } from "@acrewatt/domain/sync/document-write"
import { useNavigation } from "@react-navigation/native"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import type { ReactNode } from "react"
import { saveInBatches } from "@/components/operation/save-in-batches"
import type { FlightWithImages } from "@/components/operation/use-flights"
import { MenuButton } from "@/components/ui/action-sheet"
import { useAction } from "@/hooks/use-action"
import { useWorkspace } from "@/hooks/use-workspace"
import { requestConfirmation } from "@/lib/confirmation"
import { formatDate } from "@/lib/format-date"
import { formatCount } from "@/lib/format-number"

export function FlightMenu({ flight }: { flight: FlightWithImages }): ReactNode {
  const { id: flightId, projectId, images } = flight
  const navigation = useNavigation()
  const workspace = useWorkspace()

  const deleteFlight = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: "Delete this flight?",
      message: `The flight and its ${formatCount(images.length, "image")} will be deleted for everyone.`,
      confirmLabel: "Delete",
      isDestructive: true,
    })
    if (!isConfirmed) return
    const writes = [
      ...images.map(({ id }) => buildDelete("media", id)),
      buildDelete("droneFlights", flightId),
    ]
    await saveInBatches(workspace, {
      projectId,
      label: `Deleted the flight of ${formatDate(flight.flownAt)}`,
      writes,
    })
    navigation.goBack()
  })

  return (
    <MenuButton
      title="Flight"
      actions={[
        {
          label: "Edit flight",
          description: "Add images, or move one to another asset",
          icon: Pencil,
          onPress: () => navigation.navigate("FlightEditor", { projectId, flightId }),
        },
        {
          label: "Delete flight",
          icon: Trash,
          isDestructive: true,
          onPress: deleteFlight.run,
        },
      ]}
    />
  )
}
