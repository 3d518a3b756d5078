import type { ReactNode } from "react"
import { Button, type ButtonProps } from "@/components/ui/button"

/** A text button at the right of a section title. Its touch target overlaps the gutter. */
export function SectionLink(props: ButtonProps): ReactNode {
  return <Button variant="ghost" size="small" className="-my-2 -mr-3 px-3" {...props} />
}
