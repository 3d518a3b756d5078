import { connect } from "node:net"
import which from "which"
import { BACKEND_PORTS, DEV_HOST } from "../settings"

export function exitWithMessage(message: string): never {
  console.error(`\n${message}\n`)
  process.exit(1)
}

export function requireCommand(command: string, installHint: string): void {
  if (!which.sync(command, { nothrow: true })) {
    exitWithMessage(`The command "${command}" is not on PATH. ${installHint}`)
  }
}

function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, DEV_HOST)
  return new Promise<boolean>((resolve) => {
    socket.once("connect", () => resolve(true))
    socket.once("error", () => resolve(false))
  }).finally(() => socket.destroy())
}

export async function isBackendRunning(): Promise<boolean> {
  return (await isPortInUse(BACKEND_PORTS.hub)) && isPortInUse(BACKEND_PORTS.demoFiles)
}

export async function requireFreePorts(portsByService: Record<string, number>): Promise<void> {
  for (const [service, port] of Object.entries(portsByService)) {
    if (await isPortInUse(port)) {
      exitWithMessage(
        `Port ${port} (${service}) is in use. Stop the program that uses it, such as another "npm run dev".`,
      )
    }
  }
}
