import { DRAWING_OPTIONS, FORM_OPTIONS, POSITION_PARSERS } from "@/lib/route-options"
import { FormFillScreen } from "./form-fill-screen"
import { RecordScreen } from "./record-screen"
import { TemplatePickerScreen } from "./template-picker-screen"

export const FIELD_SCREENS = {
  TemplatePicker: {
    screen: TemplatePickerScreen,
    linking: { path: "projects/:projectId/new-record", parse: POSITION_PARSERS },
    options: FORM_OPTIONS,
  },
  FormFill: {
    screen: FormFillScreen,
    linking: { path: "projects/:projectId/form", parse: POSITION_PARSERS },
    options: DRAWING_OPTIONS,
  },
  Record: { screen: RecordScreen, linking: "projects/:projectId/records/:recordId" },
}
