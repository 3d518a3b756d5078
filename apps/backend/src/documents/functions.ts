import {
  addDocumentVersion,
  setDocumentVersionStatus,
} from "@acrewatt/domain/documents/version-transitions"
import { defineTransitionFunction } from "../core/transition-function"
import { modelViewer } from "./model-viewer"

export function createDocumentFunctions(): object {
  return {
    addDocumentVersion: defineTransitionFunction(addDocumentVersion),
    setDocumentVersionStatus: defineTransitionFunction(setDocumentVersionStatus),
    modelViewer,
  }
}
