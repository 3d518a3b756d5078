import ArrowDownWideNarrow from "lucide-react-native/icons/arrow-down-wide-narrow"
import { type ReactNode, useState } from "react"
import { Button } from "@/components/ui/button"
import { toPillOptions } from "@/components/ui/pills"
import { SelectSheet } from "./select-sheet"

interface SortButtonProps<Order extends string> {
  /** The title of the sheet. */
  title: string
  labels: Record<Order, string>
  order: Order
  onChange: (order: Order) => void
}

export function SortButton<Order extends string>({
  title,
  labels,
  order,
  onChange,
}: SortButtonProps<Order>): ReactNode {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <Button
        label={labels[order]}
        accessibilityLabel={`Sort: ${labels[order]}`}
        icon={ArrowDownWideNarrow}
        variant="ghost"
        size="small"
        onPress={() => setIsOpen(true)}
        className="-mr-3 shrink px-3"
      />
      <SelectSheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        listOptions={() => toPillOptions(labels)}
        value={order}
        onChange={onChange}
      />
    </>
  )
}
