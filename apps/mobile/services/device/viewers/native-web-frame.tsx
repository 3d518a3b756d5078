import { hasSameOrigin } from "@acrewatt/domain/documents/viewer-url"
import { noop } from "es-toolkit"
import { type ReactNode, useRef } from "react"
import { WebView } from "react-native-webview"
import type { WebFrameProps } from "@/services/viewers"

/** The library opens a URL outside this list in another app, so `isAllowedRequest` decides instead. */
const ORIGIN_WHITELIST = ["*"]

export function NativeWebFrame({
  url,
  title,
  onMessage,
  onLoad,
  onError,
}: WebFrameProps): ReactNode {
  const webView = useRef<WebView>(null)

  /** Only iOS reports the requests of frames within the page. */
  function isAllowedRequest(request: { url: string; isTopFrame?: boolean }): boolean {
    const isSubframe = request.isTopFrame === false
    return hasSameOrigin(request.url, url) || (isSubframe && /^(https|about):/.test(request.url))
  }

  return (
    <WebView
      ref={webView}
      aria-label={title}
      source={{ uri: url }}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={isAllowedRequest}
      // Android does not ask about a POST, and allows a request that gets no answer within 250 ms.
      onLoad={({ nativeEvent }) => (hasSameOrigin(nativeEvent.url, url) ? onLoad?.() : onError())}
      onOpenWindow={noop}
      onMessage={
        onMessage &&
        (({ nativeEvent }) => {
          if (!hasSameOrigin(nativeEvent.url, url)) return
          onMessage(nativeEvent.data, (text) => webView.current?.postMessage(text))
        })
      }
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      mediaCapturePermissionGrantType="deny"
      allowsLinkPreview={false}
      allowsInlineMediaPlayback
      bounces={false}
      style={{ backgroundColor: "transparent" }}
    />
  )
}
