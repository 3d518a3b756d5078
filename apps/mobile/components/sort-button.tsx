import ArrowDownWideNarrow from "lucide-react-native/icons/arrow-down-wide-narrow"
import { type ReactNode, useState } from "react"
import { Button } from "@/components/ui/button"
import { toPillOptions } from "@/components/ui/pills"
import { Sheet } from "@/components/ui/sheet"
import { CheckRow } from "@/components/ui/toggle-rows"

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

  function selectOrder(newOrder: Order): void {
    setIsOpen(false)
    onChange(newOrder)
  }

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
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)} className="gap-0 px-0">
        {toPillOptions(labels).map(({ value, label }) => (
          <CheckRow
            key={value}
            role="radio"
            title={label}
            isChecked={value === order}
            onChange={() => selectOrder(value)}
          />
        ))}
      </Sheet>
    </>
  )
}
