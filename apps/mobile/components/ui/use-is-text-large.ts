import { useWindowDimensions } from "react-native"

/** The window width, divided by the font scale, below which two columns of text do not fit. */
const TWO_COLUMN_MIN_WIDTH = 270

/** Returns true if the user's text size requires stacking what is usually side by side. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < TWO_COLUMN_MIN_WIDTH
}
