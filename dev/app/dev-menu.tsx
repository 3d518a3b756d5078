import { type Role, ROLE_LABELS } from "@acrewatt/domain/accounts/user"
import { type ReactNode, useState } from "react"
import { Modal, Pressable, ScrollView, View } from "react-native"
import { useStore } from "zustand"
import { Button } from "@/components/ui/button"
import { FormField } from "@/components/ui/form-field"
import { ChoicePills, toPillOptions } from "@/components/ui/pills"
import { Panel } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { SwitchRow } from "@/components/ui/toggle-rows"
import { useAction } from "@/hooks/use-action"
import { getTestEmail, TEST_PASSWORD } from "../test-logins"
import type { DevServices } from "./add-fakes"
import { devSwitches } from "./dev-switches"
import { SubscriptionSwitches } from "./subscription-switches"

/** A handle on the left edge, outside the app's component tree. */
export function DevMenu({ services }: { services: DevServices }): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const switches = useStore(devSwitches)
  const switchUser = useAction(async (role: Role) => {
    setIsOpen(false)
    await services.auth.signInWithPassword(getTestEmail(role), TEST_PASSWORD)
  })

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Developer menu"
        onPress={() => setIsOpen(true)}
        className="absolute top-1/2 left-0 w-4 py-2"
      >
        <View className="h-10 w-1.5 rounded-r-md bg-muted-foreground opacity-50" />
      </Pressable>
    )
  }

  return (
    <Modal transparent onRequestClose={() => setIsOpen(false)}>
      <ScrollView
        className="bg-black/50"
        contentContainerClassName="grow justify-center px-4 py-12"
      >
        <View className="w-full max-w-md gap-4 self-center rounded-3xl bg-card p-4">
          <Text variant="heading">Developer menu</Text>
          <FormField label="Sign in as">
            <ChoicePills
              label="Test user"
              options={toPillOptions(ROLE_LABELS)}
              value={null}
              onChange={switchUser.run}
            />
          </FormField>
          <SubscriptionSwitches services={services} onClose={() => setIsOpen(false)} />
          <Panel>
            <SwitchRow
              title="Offline"
              isChecked={switches.isOffline}
              onChange={(isOffline) => devSwitches.setState({ isOffline })}
            />
            <SwitchRow
              title="Uploads are slow"
              isChecked={switches.areUploadsSlow}
              onChange={(areUploadsSlow) => devSwitches.setState({ areUploadsSlow })}
            />
            <SwitchRow
              title="Uploads fail"
              isChecked={switches.areUploadsFailing}
              onChange={(areUploadsFailing) => devSwitches.setState({ areUploadsFailing })}
            />
          </Panel>
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </View>
      </ScrollView>
    </Modal>
  )
}
