import type { Parcel } from "@acrewatt/domain/land/parcel"
import { useNavigation } from "@react-navigation/native"
import Fence from "lucide-react-native/icons/fence"
import Mail from "lucide-react-native/icons/mail"
import MessageSquare from "lucide-react-native/icons/message-square"
import Phone from "lucide-react-native/icons/phone"
import User from "lucide-react-native/icons/user"
import type { ReactNode } from "react"
import { Linking, View } from "react-native"
import { SectionLink } from "@/components/section-link"
import { IconTile } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { ListRow } from "@/components/ui/list-row"
import { Panel, Section } from "@/components/ui/section"
import { buildEmailUrl, buildPhoneUrl } from "@/lib/contact-links"
import { showErrorToast } from "@/lib/toast"
import { useLeaseAccess } from "./use-parcel-actions"

function openUrl(url: string): void {
  Linking.openURL(url).catch(() => showErrorToast("That could not be opened on this device."))
}

/** The subtitle of the contact person's row, which does not repeat their name. */
function describeOwner({ ownerRef, contact }: Parcel): string {
  if (!ownerRef) return "No owner of record"
  return ownerRef === contact?.name ? "Owner of record" : `Owner of record: ${ownerRef}`
}

export function LandownerSection({ parcel }: { parcel: Parcel }): ReactNode {
  const navigation = useNavigation()
  const { id: parcelId, projectId, contact, accessNotes } = parcel
  const editButton = useLeaseAccess(parcel).isAllowed && (
    <SectionLink
      label={contact ? "Edit" : "Add contact"}
      accessibilityLabel={contact ? "Edit contact and access notes" : "Add contact"}
      onPress={() => navigation.navigate("ParcelContact", { projectId, parcelId })}
    />
  )

  return (
    <Section title="Landowner" trailing={editButton}>
      <Panel>
        <ListRow
          title={contact?.name || "No contact person"}
          subtitle={describeOwner(parcel)}
          leading={<IconTile icon={User} />}
        />
        {contact?.phone ? (
          <View className="flex-row items-center pr-2">
            <ListRow
              title={contact.phone}
              subtitle="Call"
              leading={<IconTile icon={Phone} />}
              trailing={null}
              onPress={() => openUrl(buildPhoneUrl("tel", contact.phone))}
              className="flex-1"
            />
            <IconButton
              icon={MessageSquare}
              label="Send a text message"
              onPress={() => openUrl(buildPhoneUrl("sms", contact.phone))}
            />
          </View>
        ) : null}
        {contact?.email ? (
          <ListRow
            title={contact.email}
            subtitle="Send an email"
            leading={<IconTile icon={Mail} />}
            trailing={null}
            onPress={() => openUrl(buildEmailUrl(contact.email))}
          />
        ) : null}
        <ListRow
          title="Access notes"
          subtitle={accessNotes || "None yet"}
          leading={<IconTile icon={Fence} />}
        />
      </Panel>
    </Section>
  )
}
