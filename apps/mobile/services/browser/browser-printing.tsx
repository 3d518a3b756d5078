import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { addPageRule, type Printing } from "@/services/printing"

/** About the width of A4 and Letter paper, in CSS pixels. */
const PAGE_WIDTH_PX = 800

/** Allows `print()` from the app. Without `allow-scripts`, the page itself runs no code. */
const FRAME_SANDBOX = "allow-same-origin allow-modals"

/** Shows the page at the width of the paper, scaled to fit. The print dialog paginates it. */
function PagePreview({ uri }: { uri: string }): ReactNode {
  const [width, setWidth] = useState(PAGE_WIDTH_PX)
  const scale = width / PAGE_WIDTH_PX
  return (
    <View
      style={{ flex: 1, overflow: "hidden" }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <iframe
        id={uri}
        src={uri}
        title="Report preview"
        sandbox={FRAME_SANDBOX}
        style={{
          position: "absolute",
          width: PAGE_WIDTH_PX,
          height: `${100 / scale}%`,
          border: 0,
          transform: `scale(${scale})`,
          transformOrigin: "top left",
        }}
      />
    </View>
  )
}

export const browserPrinting: Printing = {
  Preview: PagePreview,
  shareLabel: "Print or save as PDF",

  renderDocument: async (printDocument) =>
    URL.createObjectURL(new Blob([addPageRule(printDocument)], { type: "text/html" })),

  releaseDocument: (uri) => URL.revokeObjectURL(uri),

  async shareDocument(uri, baseName) {
    const page = (document.getElementById(uri) as HTMLIFrameElement | null)?.contentWindow
    if (!page) throw new Error(`No Preview of uri ${uri} is mounted`)
    // Chromium names the PDF after the top document, not after the printed frame.
    const appTitle = document.title
    document.title = baseName
    page.addEventListener("afterprint", () => (document.title = appTitle), { once: true })
    page.print()
  },
}
