// Replaces expo-location. By default, permission is granted and there is no fix.
interface TestFix {
  latitude: number
  longitude: number
  accuracy?: number
  ageMs?: number
}

export const nativeLocation = {
  isGranted: true,
  isEnabled: true,
  /** What each new watch reports at once. */
  fix: null as TestFix | null,
  watchCount: 0,
}

export const Accuracy = { Highest: 5 }

export const hasServicesEnabledAsync = async () => nativeLocation.isEnabled
export const getForegroundPermissionsAsync = async () => ({ granted: nativeLocation.isGranted })
export const requestForegroundPermissionsAsync = async () => ({ granted: nativeLocation.isGranted })

export async function watchPositionAsync(_options: object, listener: (location: object) => void) {
  nativeLocation.watchCount++
  if (nativeLocation.fix) {
    const { ageMs = 0, accuracy = 4, ...point } = nativeLocation.fix
    listener({ coords: { ...point, accuracy }, timestamp: Date.now() - ageMs })
  }
  return { remove: () => nativeLocation.watchCount-- }
}
