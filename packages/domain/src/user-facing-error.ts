/** An expected refusal. Its `message` is written for users, and screens show it unchanged. */
export class UserFacingError extends Error {
  override name = "UserFacingError"
}
