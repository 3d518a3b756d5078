import { MAX_MEDIA_BYTES } from "@acrewatt/domain/media/media-item"
import { describe, expect, test } from "vitest"
import type { MediaFile, MediaStore } from "@/services/media-store"

interface MediaStoreFixture {
  mediaStore: MediaStore
  /** Returns the URI of a new local file. */
  createFile: (content: string) => Promise<string>
  readUrl: (url: string) => Promise<string>
}

const KEY = "org/project/photo.jpg"

/** The behaviour that the upload queue needs from any MediaStore. */
export function describeMediaStoreContract(name: string, createFixture: () => MediaStoreFixture) {
  async function putFile(
    { mediaStore, createFile }: MediaStoreFixture,
    content: string,
    overrides: Partial<MediaFile> = {},
  ) {
    const file = {
      uri: await createFile(content),
      kind: "photo",
      mimeType: "image/jpeg",
      sizeBytes: content.length,
    } as const
    const fractions: number[] = []
    await mediaStore.put(KEY, { ...file, ...overrides }, (fraction) => fractions.push(fraction))
    return fractions
  }

  describe(`${name} as a MediaStore`, () => {
    test("gives a URL of the stored content", async () => {
      const fixture = createFixture()

      await putFile(fixture, "first")

      expect(await fixture.readUrl(await fixture.mediaStore.getUrl(KEY))).toBe("first")
    })

    test("replaces the file when a key is stored again", async () => {
      const fixture = createFixture()
      await putFile(fixture, "first")

      await putFile(fixture, "second")

      expect(await fixture.readUrl(await fixture.mediaStore.getUrl(KEY))).toBe("second")
    })

    test("reports progress up to 1", async () => {
      const fractions = await putFile(createFixture(), "first")

      expect(fractions.at(-1)).toBe(1)
    })

    test.each(["photo", "document", "video"] as const)(
      "rejects a %s over its limit",
      async (kind) => {
        const upload = putFile(createFixture(), "first", {
          kind,
          sizeBytes: MAX_MEDIA_BYTES[kind] + 1,
        })

        await expect(upload).rejects.toThrow()
      },
    )

    test("has no URL for a removed key", async () => {
      const fixture = createFixture()
      await putFile(fixture, "first")

      await fixture.mediaStore.remove(KEY)

      await expect(fixture.mediaStore.getUrl(KEY)).rejects.toThrow()
    })

    test("removes a missing key without an error", async () => {
      await expect(createFixture().mediaStore.remove(KEY)).resolves.toBeUndefined()
    })
  })
}
