import Settings2 from "lucide-react-native/icons/settings-2"
import { type ReactNode, useState } from "react"
import { IconButton } from "@/components/ui/icon-button"
import { Sheet } from "@/components/ui/sheet"
import { VideoWifiSwitch } from "@/components/video-wifi-switch"

export function UploadSettingsButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <IconButton icon={Settings2} label="Upload settings" onPress={() => setIsOpen(true)} />
      <Sheet
        title="Upload settings"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        className="px-0"
      >
        <VideoWifiSwitch />
      </Sheet>
    </>
  )
}
