// The Firestore emulator closes the socket of a WebChannel response without announcing it. Node's
// fetch would reuse that socket and fail the next request, which then waits for its backoff.
const nodeFetch = globalThis.fetch

globalThis.fetch = (input, init) => {
  if (input instanceof Request && input.url.includes("/Listen/channel"))
    input.headers.set("connection", "close")
  return nodeFetch(input, init)
}
