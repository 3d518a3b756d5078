import Camera from "lucide-react-native/icons/camera"
import CameraOff from "lucide-react-native/icons/camera-off"
import Images from "lucide-react-native/icons/images"
import Video from "lucide-react-native/icons/video"
import { type ReactNode, useState } from "react"
import { ActionSheet } from "@/components/ui/action-sheet"
import { Sheet } from "@/components/ui/sheet"
import { useServices } from "@/hooks/use-services"
import { CameraDeniedError, type CameraMediaType, type PickedFile } from "@/services/file-picker"
import { PermissionNotice } from "./permission-notice"

const SHEET_CONTENT = {
  photo: { title: "Add photos", cameraLabel: "Take a photo", cameraIcon: Camera },
  video: { title: "Add video", cameraLabel: "Record a video", cameraIcon: Video },
}

interface AddMediaSheetProps {
  type: CameraMediaType
  isOpen: boolean
  onClose: () => void
  /** Receives the function that opens the chosen picker. Call it inside a `useAction`. */
  onSelectSource: (pickFiles: () => Promise<PickedFile[]>) => void
}

/** Offers the camera and the library. Keep it mounted while closed: it also explains a denied camera. */
export function AddMediaSheet({
  type,
  isOpen,
  onClose,
  onSelectSource,
}: AddMediaSheetProps): ReactNode {
  const { filePicker } = useServices()
  const [isCameraDenied, setIsCameraDenied] = useState(false)
  const { title, cameraLabel, cameraIcon } = SHEET_CONTENT[type]

  async function captureMedia(): Promise<PickedFile[]> {
    try {
      return await filePicker.captureMedia(type)
    } catch (error) {
      if (!(error instanceof CameraDeniedError)) throw error
      setIsCameraDenied(true)
      return []
    }
  }

  const libraryAction = {
    label: "Choose from library",
    onPress(): void {
      setIsCameraDenied(false)
      onSelectSource(() => filePicker.pickMedia(type))
    },
  }

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={title}
        actions={[
          { label: cameraLabel, icon: cameraIcon, onPress: () => onSelectSource(captureMedia) },
          { ...libraryAction, icon: Images },
        ]}
      />
      <Sheet isOpen={isCameraDenied} onClose={() => setIsCameraDenied(false)} title={title}>
        <PermissionNotice
          icon={CameraOff}
          title="Camera access is off"
          message="Acrewatt uses the camera only for the photos and video that you add."
          alternative={libraryAction}
        />
      </Sheet>
    </>
  )
}
