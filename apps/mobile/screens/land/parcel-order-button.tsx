import ArrowDownWideNarrow from "lucide-react-native/icons/arrow-down-wide-narrow"
import { type ReactNode, useState } from "react"
import { Button } from "@/components/ui/button"
import { toPillOptions } from "@/components/ui/pills"
import { Sheet } from "@/components/ui/sheet"
import { CheckRow } from "@/components/ui/toggle-rows"
import { PARCEL_ORDER_LABELS, type ParcelOrder } from "./parcel-order"

interface ParcelOrderButtonProps {
  order: ParcelOrder
  onChange: (order: ParcelOrder) => void
}

export function ParcelOrderButton({ order, onChange }: ParcelOrderButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false)

  function selectOrder(newOrder: ParcelOrder): void {
    setIsOpen(false)
    onChange(newOrder)
  }

  return (
    <>
      <Button
        label={PARCEL_ORDER_LABELS[order]}
        accessibilityLabel={`Sort: ${PARCEL_ORDER_LABELS[order]}`}
        icon={ArrowDownWideNarrow}
        variant="ghost"
        size="small"
        onPress={() => setIsOpen(true)}
        className="-mr-3 shrink px-3"
      />
      <Sheet
        title="Sort parcels"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        className="gap-0 px-0"
      >
        {toPillOptions(PARCEL_ORDER_LABELS).map(({ value, label }) => (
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
