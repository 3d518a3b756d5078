import { MyWorkScreen } from "./my-work-screen"

export const MY_WORK_SCREENS = {
  MyWork: { screen: MyWorkScreen, linking: "my-work" },
}
