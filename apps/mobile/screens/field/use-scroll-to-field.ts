import { type RefCallback, type RefObject, useRef } from "react"
import type { View } from "react-native"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"
import { useReducedMotion } from "react-native-reanimated"
import type { DraftPath } from "./draft-errors"

interface FieldScroller {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>
  /** For the view that holds all of the scrolling content. */
  contentRef: RefObject<View | null>
  registerField: (path: DraftPath) => RefCallback<View>
  scrollToField: (path: DraftPath) => void
}

export function useScrollToField(): FieldScroller {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null)
  const contentRef = useRef<View>(null)
  const fieldViews = useRef(new Map<DraftPath, View | null>())
  const isMotionReduced = useReducedMotion()

  return {
    scrollViewRef,
    contentRef,
    registerField: (path) => (view) => void fieldViews.current.set(path, view),
    scrollToField(path) {
      if (!contentRef.current) return
      fieldViews.current
        .get(path)
        ?.measureLayout(contentRef.current, (_x, y) =>
          scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced }),
        )
    },
  }
}
