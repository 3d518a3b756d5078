import {
  getParcelTitle,
  type LandownerContact,
  type LeaseFields,
  type Parcel,
} from "@acrewatt/domain/land/parcel"
import { contactSchema, MAX_ACCESS_NOTES_LENGTH } from "@acrewatt/domain/land/update-lease"
import { joiResolver } from "@hookform/resolvers/joi"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { isEqual } from "es-toolkit"
import Joi from "joi"
import { type ReactNode, useState } from "react"
import { useForm } from "react-hook-form"
import { MissingItemScreen } from "@/components/load-states"
import { NoAccessScreen } from "@/components/no-access-screen"
import { Button } from "@/components/ui/button"
import { ControlledTextField } from "@/components/ui/controlled-fields"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"
import { FormSkeleton } from "@/components/ui/skeleton"
import { useAction } from "@/hooks/use-action"
import { useDiscardPrompt } from "@/hooks/use-discard-prompt"
import { useDocument } from "@/hooks/use-documents"
import { confirmLeaseChanges } from "./lease-confirmation"
import { SameOwnerOption, useSameOwnerParcels } from "./same-owner-option"
import { useLeaseAccess, useSaveLeases } from "./use-parcel-actions"

interface ContactValues {
  contact: LandownerContact
  accessNotes: string
}

const EMPTY_CONTACT: LandownerContact = { name: "", phone: "", email: "" }

const formSchema = Joi.object<ContactValues>({
  contact: contactSchema,
  accessNotes: Joi.string().trim().allow(""),
})

function ContactForm({ parcel }: { parcel: Parcel }): ReactNode {
  const navigation = useNavigation()
  const access = useLeaseAccess(parcel)
  const saveLeases = useSaveLeases(parcel.projectId)
  const sameOwnerParcels = useSameOwnerParcels(parcel)
  const [includesSameOwner, setIncludesSameOwner] = useState(false)
  const [defaultValues] = useState({
    contact: parcel.contact ?? EMPTY_CONTACT,
    accessNotes: parcel.accessNotes,
  })
  const { control, handleSubmit, formState } = useForm<ContactValues>({
    resolver: joiResolver(formSchema),
    defaultValues,
  })
  const markSaved = useDiscardPrompt(formState.isDirty)

  const save = useAction(
    handleSubmit(async (values) => {
      const contact = isEqual(values.contact, EMPTY_CONTACT) ? null : values.contact
      // A colleague may have edited the other field while this form was open.
      const changes: Partial<LeaseFields> = {}
      if (!isEqual(values.contact, defaultValues.contact)) changes.contact = contact
      if (values.accessNotes !== defaultValues.accessNotes) changes.accessNotes = values.accessNotes
      const otherParcels = includesSameOwner && contact ? sameOwnerParcels : []
      if (!(await confirmLeaseChanges(otherParcels, { contact }))) return
      await saveLeases([parcel], changes)
      await saveLeases(otherParcels, { contact })
      markSaved()
      navigation.goBack()
    }),
  )

  if (!access.isAllowed) return <NoAccessScreen title="Contact and access" reason={access.reason} />
  return (
    <Screen>
      <ScreenHeader
        title="Contact and access"
        subtitle={getParcelTitle(parcel)}
        leading={<CloseButton />}
      />
      <ScreenScrollView>
        <ControlledTextField
          control={control}
          name="contact.name"
          label="Contact person"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <ControlledTextField
          control={control}
          name="contact.phone"
          label="Phone"
          keyboardType="phone-pad"
          autoComplete="off"
        />
        <ControlledTextField
          control={control}
          name="contact.email"
          label="Email"
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <SameOwnerOption
          parcels={sameOwnerParcels}
          fieldName="contact"
          isChecked={includesSameOwner}
          onChange={setIncludesSameOwner}
        />
        <ControlledTextField
          control={control}
          name="accessNotes"
          label="Access notes"
          hint="Gates, animals, soft roads and when to call first."
          multiline
          maxLength={MAX_ACCESS_NOTES_LENGTH}
        />
      </ScreenScrollView>
      <BottomBar>
        <Button label="Save" isLoading={save.isPending} onPress={save.run} className="flex-1" />
      </BottomBar>
    </Screen>
  )
}

export function ParcelContactScreen({
  route,
}: StaticScreenProps<{ projectId: string; parcelId: string }>): ReactNode {
  const { projectId, parcelId } = route.params
  const parcel = useDocument(projectId, "parcels", parcelId)
  return parcel ? (
    <ContactForm parcel={parcel} />
  ) : (
    <MissingItemScreen scopeId={projectId} noun="parcel" skeleton={<FormSkeleton />} />
  )
}
