export const FORM_OPTIONS = { animation: "slide_from_bottom" } as const

/** A swipe from the edge pans a map or draws a signature, instead of closing the screen. */
export const DRAWING_OPTIONS = { ...FORM_OPTIONS, gestureEnabled: false } as const

export const POSITION_PARSERS = { latitude: Number, longitude: Number }
