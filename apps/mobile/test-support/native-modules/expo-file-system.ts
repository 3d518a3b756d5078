// Replaces expo-file-system with Node's file system. A `uri` is an absolute path.
import * as fs from "node:fs"
import { basename, dirname, join } from "node:path"

export const Paths = { document: "" }

class Entry {
  readonly uri: string

  constructor(...segments: string[]) {
    this.uri = join(...segments)
  }

  get name() {
    return basename(this.uri)
  }

  protected get stats() {
    return fs.statSync(this.uri, { throwIfNoEntry: false })
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true })
  }
}

export class Directory extends Entry {
  get exists() {
    return this.stats?.isDirectory() ?? false
  }

  create() {
    fs.mkdirSync(this.uri, { recursive: true })
  }

  list() {
    return fs.readdirSync(this.uri).map((name) => new Entry(this.uri, name))
  }
}

export class File extends Entry {
  get exists() {
    return this.stats?.isFile() ?? false
  }

  get size() {
    return this.stats?.size
  }

  get parentDirectory() {
    return new Directory(dirname(this.uri))
  }

  async text() {
    return fs.readFileSync(this.uri, "utf8")
  }

  async base64() {
    return fs.readFileSync(this.uri, "base64")
  }

  async copy(destination: File) {
    fs.copyFileSync(this.uri, destination.uri)
  }

  write(content: string | Uint8Array) {
    fs.writeFileSync(this.uri, content)
  }

  open() {
    const bytes = new Uint8Array(fs.readFileSync(this.uri))
    const handle = {
      offset: 0,
      readBytes: (length: number): Uint8Array => bytes.slice(handle.offset, handle.offset + length),
      close: () => {},
    }
    return handle
  }
}
