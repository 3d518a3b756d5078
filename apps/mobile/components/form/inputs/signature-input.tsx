import { isSignatureAnswer } from "@acrewatt/domain/forms/answers"
import PenLine from "lucide-react-native/icons/pen-line"
import { type ReactNode, useState } from "react"
import { Pressable } from "react-native"
import { SignatureImage } from "@/components/form/signature-image"
import { AddMediaTile } from "@/components/media/add-media-tile"
import { FormField } from "@/components/ui/form-field"
import { Sheet } from "@/components/ui/sheet"
import { getFormFieldProps, type InputProps } from "./input-props"
import { SignaturePad } from "./signature-pad"

export function SignatureInput(props: InputProps): ReactNode {
  const { field, value, error, onChange } = props
  const [isPadOpen, setIsPadOpen] = useState(false)
  const signature = isSignatureAnswer(value) ? value : null

  return (
    <FormField {...getFormFieldProps(props)}>
      {signature ? (
        <Pressable
          role="button"
          aria-label={`Signed. Change: ${field.label}`}
          onPress={() => setIsPadOpen(true)}
          className="active:opacity-70"
        >
          <SignatureImage signature={signature} />
        </Pressable>
      ) : (
        <AddMediaTile
          label="Tap to sign"
          accessibilityLabel={`Tap to sign: ${field.label}`}
          icon={PenLine}
          hasError={Boolean(error)}
          onPress={() => setIsPadOpen(true)}
          className="min-h-14 flex-row gap-2 self-stretch"
        />
      )}
      <Sheet isOpen={isPadOpen} title={field.label} onClose={() => setIsPadOpen(false)}>
        <SignaturePad
          initialPath={signature?.path ?? ""}
          onChange={onChange}
          onDone={() => setIsPadOpen(false)}
        />
      </Sheet>
    </FormField>
  )
}
