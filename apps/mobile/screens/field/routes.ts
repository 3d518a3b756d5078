import { FormFillScreen } from "./form-fill-screen"
import { RecordScreen } from "./record-screen"
import { TemplatePickerScreen } from "./template-picker-screen"

const POSITION_PARSERS = { latitude: Number, longitude: Number }

export const FIELD_SCREENS = {
  TemplatePicker: {
    screen: TemplatePickerScreen,
    linking: { path: "projects/:projectId/new-record", parse: POSITION_PARSERS },
    options: { animation: "slide_from_bottom" as const },
  },
  FormFill: {
    screen: FormFillScreen,
    linking: { path: "projects/:projectId/form", parse: POSITION_PARSERS },
    // A stroke from the edge pans the pin picker or signs, instead of closing the form.
    options: { animation: "slide_from_bottom" as const, gestureEnabled: false },
  },
  Record: { screen: RecordScreen, linking: "projects/:projectId/records/:recordId" },
}
