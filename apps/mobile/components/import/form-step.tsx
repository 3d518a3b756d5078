import type { ReactNode } from "react"
import { Button } from "@/components/ui/button"
import { BottomBar, ScreenScrollView } from "@/components/ui/screen"
import { StepHeading, type StepHeadingProps } from "./step-heading"

interface FormStepProps extends StepHeadingProps {
  submitLabel?: string
  onSubmit: () => void
  children: ReactNode
}

export function FormStep({
  submitLabel = "Continue",
  onSubmit,
  children,
  ...heading
}: FormStepProps): ReactNode {
  return (
    <>
      <ScreenScrollView>
        <StepHeading {...heading} />
        {children}
      </ScreenScrollView>
      <BottomBar>
        <Button label={submitLabel} onPress={onSubmit} className="flex-1" />
      </BottomBar>
    </>
  )
}
