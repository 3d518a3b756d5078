import { useNavigation } from "@react-navigation/native"
import Share from "lucide-react-native/icons/share"
import type { ReactNode } from "react"
import { describeLocalOnlyWork } from "@/components/accounts/unsent-work"
import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useOrganization } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useSession } from "@/hooks/use-services"
import { useWorkspace } from "@/hooks/use-workspace"
import { confirmLeaving } from "./confirm-leaving"

export function RemovedMemberCard(): ReactNode {
  const navigation = useNavigation()
  const session = useSession()
  const workspace = useWorkspace()
  const organizationName = useOrganization()?.name ?? "this organisation"

  const leave = useAction(async () => {
    if (await confirmLeaving(workspace)) await session.leaveOrganization()
  })

  return (
    <Card>
      <Text role="heading" variant="heading">
        {`You are no longer a member of ${organizationName}`}
      </Text>
      <Text className="text-muted-foreground">
        What is on this phone can still be read, but nothing more is sent or received.
      </Text>
      {describeLocalOnlyWork(workspace) !== null && (
        <Button
          label="Export unsent work"
          icon={Share}
          variant="secondary"
          onPress={() => navigation.navigate("ExportUnsent")}
        />
      )}
      <Button label="Join another organisation" onPress={leave.run} />
    </Card>
  )
}
