import { escape } from "es-toolkit"
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react"
import type { WebFrameProps } from "@/services/viewers"

/** Only the embedding document's policy can limit where a frame navigates, so each gets its own. */
function buildWrapperHtml(url: string, title: string): string {
  return `<!doctype html>
    <meta http-equiv="Content-Security-Policy" content="frame-src ${escape(new URL(url).origin)}">
    <iframe src="${escape(url)}" title="${escape(title)}" referrerpolicy="no-referrer"
      sandbox="allow-scripts allow-same-origin allow-forms"
      style="position: fixed; inset: 0; width: 100%; height: 100%; border: 0"></iframe>`
}

export function BrowserWebFrame({ url, title, onMessage, onLoad }: WebFrameProps): ReactNode {
  const wrapper = useRef<HTMLIFrameElement>(null)

  const handleMessage = useEffectEvent((event: MessageEvent) => {
    const page = wrapper.current?.contentWindow?.[0]
    if (!page || event.source !== page) return
    onMessage?.(event.data, (text) => page.postMessage(text, new URL(url).origin))
  })

  useEffect(() => {
    const listener = (event: MessageEvent): void => handleMessage(event)
    window.addEventListener("message", listener)
    return () => window.removeEventListener("message", listener)
  }, [])

  return (
    <iframe
      ref={wrapper}
      title={title}
      srcDoc={buildWrapperHtml(url, title)}
      onLoad={onLoad}
      // A frame is transparent only if its colour scheme matches that of its page.
      style={{ flex: 1, width: "100%", border: 0, colorScheme: "light" }}
    />
  )
}
