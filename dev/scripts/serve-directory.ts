import { once } from "node:events"
import { createServer } from "node:http"
import sirv from "sirv"
import { DEV_HOST } from "../settings"

/** Serves `directory` to any origin until the process ends. */
export async function serveDirectory(
  directory: string,
  port: number,
  isSinglePage = false,
): Promise<void> {
  const serveFile = sirv(directory, { dev: true, single: isSinglePage })
  const server = createServer((request, response) => {
    response.setHeader("Access-Control-Allow-Origin", "*")
    serveFile(request, response)
  })
  await once(server.listen(port, DEV_HOST), "listening")
}
