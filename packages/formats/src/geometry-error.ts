/** A fault that skips one feature. Its `message` is the reason that users read. */
export class GeometryError extends Error {}
