import { ROLE_LABELS, ROLES } from "@acrewatt/domain/accounts/user"
import { useNavigation } from "@react-navigation/native"
import { sortBy } from "es-toolkit"
import type { ReactNode } from "react"
import { View } from "react-native"
import { SectionLink } from "@/components/section-link"
import { Avatar } from "@/components/ui/avatar"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useIsTextLarge } from "@/components/ui/use-is-text-large"
import { useMembers } from "@/hooks/use-documents"
import { cn } from "@/lib/cn"
import { formatCount } from "@/lib/format-number"

const MAX_VISIBLE_MEMBER_COUNT = 8

export function TeamSection(): ReactNode {
  const navigation = useNavigation()
  const widthClassName = useIsTextLarge() ? "w-full" : "w-1/2"
  const members = sortBy(useMembers(), [(member) => ROLES.indexOf(member.role), "displayName"])
  const link = (
    <SectionLink
      label={formatCount(members.length, "member")}
      onPress={() => navigation.navigate("Members")}
    />
  )

  return (
    <Section title="Team" trailing={link}>
      <View className="flex-row flex-wrap gap-y-3">
        {members.slice(0, MAX_VISIBLE_MEMBER_COUNT).map(({ id, displayName, role }) => (
          <View
            key={id}
            accessible
            className={cn("flex-row items-center gap-2.5 pr-1", widthClassName)}
          >
            <Avatar name={displayName} />
            <View className="flex-1">
              <Text numberOfLines={2} className="text-sm font-medium">
                {displayName}
              </Text>
              <Text variant="caption">{ROLE_LABELS[role]}</Text>
            </View>
          </View>
        ))}
      </View>
    </Section>
  )
}
