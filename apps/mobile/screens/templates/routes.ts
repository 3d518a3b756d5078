import { FORM_OPTIONS } from "@/lib/route-options"
import { TemplateEditorScreen } from "./template-editor-screen"
import { TemplateListScreen } from "./template-list-screen"
import { TemplateScreen } from "./template-screen"

export const TEMPLATE_SCREENS = {
  Templates: { screen: TemplateListScreen, linking: "templates" },
  Template: { screen: TemplateScreen, linking: "templates/:templateId" },
  TemplateEditor: {
    screen: TemplateEditorScreen,
    linking: "template-editor",
    options: FORM_OPTIONS,
  },
}
