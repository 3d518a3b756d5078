import { UserFacingError } from "@acrewatt/domain/user-facing-error"

type MappingOption = "energyKind" | "timestampPosition" | "meterPosition"

/** The readings depend on `option` of the mapping, and the file does not determine it. */
export class AmbiguousMappingError extends UserFacingError {
  readonly option: MappingOption

  constructor(option: MappingOption, message: string) {
    super(message)
    this.option = option
  }
}
