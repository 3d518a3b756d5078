/** Set `EXPO_PUBLIC_DEV_HOST` to this computer's LAN address to open the services to a phone. */
export const DEV_HOST = process.env.EXPO_PUBLIC_DEV_HOST ?? "127.0.0.1"

export const DEV_PROJECT_ID = "demo-acrewatt"

export const APP_PORT = 8081

export const BACKEND_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  smtp: 2525,
  inbox: 8025,
  baseMap: 8090,
  demoFiles: 8091,
  identityProvider: 8092,
}

export function getDevUrl(service: keyof typeof BACKEND_PORTS): string {
  return `http://${DEV_HOST}:${BACKEND_PORTS[service]}`
}
