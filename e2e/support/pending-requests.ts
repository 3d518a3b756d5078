import { expect, type Page, type Request } from "@playwright/test"

/** Returns a function that waits until no request whose URL or body matches `pattern` is in flight. */
export function trackRequests(page: Page, pattern: RegExp) {
  const requests = new Set<Request>()
  page.on("request", (request) => {
    if (pattern.test(`${request.url()} ${request.postData()}`)) requests.add(request)
  })
  page.on("requestfinished", (request) => requests.delete(request))
  page.on("requestfailed", (request) => requests.delete(request))
  page.on("load", () => requests.clear())
  return () => expect.poll(() => requests.size, { intervals: [100] }).toBe(0)
}
