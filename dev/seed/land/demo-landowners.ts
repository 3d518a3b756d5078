import type { LandownerContact } from "@acrewatt/domain/land/parcel"
import type { SeededRandom } from "../demo-values"

// oxfmt-ignore
const GIVEN_NAMES = [
  "Arlene", "Dale", "Carol", "Wayne", "Joyce", "Glenn", "Rosa", "Curtis", "Lois", "Vern", "Nadine",
  "Hector", "Marcy", "Duane", "Beth", "Loren",
]

// oxfmt-ignore
const FAMILY_NAMES = [
  "Albers", "Bartek", "Brandt", "Cerny", "Dvorak", "Eklund", "Fuentes", "Gerdes", "Halvorsen",
  "Hruska", "Ibarra", "Janssen", "Kucera", "Lindgren", "Meier", "Novak", "Olmstead", "Pedersen",
  "Quinlan", "Rasmussen", "Schroeder", "Sorensen", "Thiele", "Urbanek", "Voss", "Wiegert", "Yost",
]

const ACCESS_NOTES = [
  "Use the south gate and close it behind you. Cattle in the pasture until April.",
  "Call a day ahead. Two dogs in the yard, loud but friendly.",
  "The field road is soft after rain. Park at the grain bins and walk in.",
  "Farmed by a tenant. Stay off the pivot track during irrigation.",
  "No visits on Sundays. The key to the gate is in the machine shed.",
  "The culvert at the east entrance will not carry more than a pickup.",
]

interface Landowner {
  ownerRef: string
  contact: LandownerContact
  accessNotes: string
}

export function buildLandowner({ pickItem, getInteger }: SeededRandom): Landowner {
  const givenName = pickItem(GIVEN_NAMES)
  const familyName = pickItem(FAMILY_NAMES)
  const name = `${givenName} ${familyName}`
  return {
    ownerRef: pickItem([
      name,
      name,
      `${familyName} Family Trust`,
      `${familyName} Farms LLC`,
      `${familyName} Land & Cattle`,
    ]),
    contact: {
      name,
      // 555-0100 to 555-0199 are reserved for fiction.
      phone: `(308) 555-0${getInteger(100, 199)}`,
      email: `${givenName}.${familyName}@example.com`.toLowerCase(),
    },
    accessNotes: pickItem(ACCESS_NOTES),
  }
}
