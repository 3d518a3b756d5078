import type { Role } from "@acrewatt/domain/accounts/user"
import type { Issue } from "@acrewatt/domain/issues/issue"
import { type CountyOffset, DEMO_PROJECTS } from "../demo-projects"
import type { PhotoScene } from "../photos/scenes"

export interface IssueDefinition extends Pick<
  Issue,
  "id" | "projectId" | "title" | "description" | "priority" | "status"
> {
  /** An offset, or the id of a turbine of Prairie Gate. */
  position: CountyOffset | string
  reporter: Role
  assignee?: Role
  ageDays: number
  dueInDays?: number
  photos?: PhotoScene[]
  comments?: [author: Role, text: string][]
}

const { cedarRidge, willowFlats, prairieGate } = DEMO_PROJECTS

// oxfmt-ignore
export const ISSUE_DEFINITIONS: IssueDefinition[] = [
  {
    id: "issue-gas-line", projectId: cedarRidge.id, position: [0.9, 1.2], priority: "high", status: "open",
    title: "Unrecorded gas line along the section road",
    description: "Markers run north for about 600 m, but the title report shows no easement. The collector route crosses here.",
    reporter: "surveyor", assignee: "landman", ageDays: 6, dueInDays: 4, photos: ["survey", "farmstead"],
    comments: [["landman", "The owner remembers it being laid in the seventies. I have asked the county recorder for the book."]],
  },
  {
    id: "issue-heirs", projectId: cedarRidge.id, position: [2, -0.5], priority: "medium", status: "open",
    title: "Two heirs missing from the Hruska lease",
    description: "The parcel passed to three children in 2019 and only one is on the draft. Counsel should confirm who must sign.",
    reporter: "landman", assignee: "owner", ageDays: 3, dueInDays: 9,
  },
  {
    id: "issue-corner-pin", projectId: cedarRidge.id, position: [-1.6, 0.8], priority: "low", status: "closed",
    title: "Quarter corner pin not found",
    description: "Probably ploughed out. Needs resetting before the boundary survey is sealed.",
    reporter: "landman", assignee: "surveyor", ageDays: 41, photos: ["survey"],
    comments: [["surveyor", "Reset from the witness ties, and the corner record is filed."]],
  },
  {
    id: "issue-silt-fence", projectId: willowFlats.id, position: [7.55, -9.5], priority: "high", status: "ready_for_review",
    title: "Silt fence down at the south outfall",
    description: "About 30 m was flattened by runoff and sediment has reached the road ditch. The stormwater permit allows seven days for the repair.",
    reporter: "owner", assignee: "contractor", ageDays: 5, dueInDays: 2, photos: ["construction", "wetland"],
    comments: [
      ["contractor", "Posts and fabric are on order. We have put wattles across the gap for now."],
      ["owner", "Thanks. Please clear the ditch too, before the county sees it."],
      ["contractor", "The fence is trenched in again and the ditch is clear."],
    ],
  },
  {
    id: "issue-open-trench", projectId: willowFlats.id, position: [7.7, -8.9], priority: "critical", status: "open",
    title: "Collector trench open without barricades",
    description: "About 80 m is open beside the haul road, 1.2 m deep. Close the road until it is barricaded or backfilled.",
    reporter: "admin", assignee: "contractor", ageDays: 1, dueInDays: 0, photos: ["construction"],
  },
  {
    id: "issue-pile-refusal", projectId: willowFlats.id, position: [6.8, -8.4], priority: "high", status: "open",
    title: "Pile refusal in rows 41 to 44",
    description: "Eleven piles stopped short of design embedment on a cemented layer. Pre-drill and pull-test them.",
    reporter: "contractor", assignee: "contractor", ageDays: 12, dueInDays: -2, photos: ["piles", "piles"],
    comments: [["admin", "The engineer accepts a 150 mm pilot hole."], ["contractor", "Seven done. The drill rig is back on Monday."]],
  },
  {
    id: "issue-cracked-modules", projectId: willowFlats.id, position: [8.4, -9.3], priority: "medium", status: "open",
    title: "Cracked modules on two pallets",
    description: "Fork damage on delivery. Fourteen modules are set aside in the laydown yard for the carrier's claim.",
    reporter: "contractor", assignee: "admin", ageDays: 8, dueInDays: 6, photos: ["solarRows"],
  },
  {
    id: "issue-torque-marks", projectId: willowFlats.id, position: [7.4, -8.3], priority: "medium", status: "ready_for_review",
    title: "Torque marks missing on tracker bearings",
    description: "Rows 12 to 18 have no witness marks. Check the torque and mark each bolt.",
    reporter: "admin", assignee: "contractor", ageDays: 10, dueInDays: 3, photos: ["solarRows"],
    comments: [["contractor", "All checked and marked. Two bolts were under torque."]],
  },
  {
    id: "issue-pad-elevation", projectId: willowFlats.id, position: [6.9, -9.1], priority: "medium", status: "open",
    title: "Inverter pad below design elevation",
    description: "Water stands on the north side after rain. Shoot the corners before the skid is set.",
    reporter: "contractor", assignee: "surveyor", ageDays: 4, dueInDays: 5, photos: ["electrical"],
  },
  {
    id: "issue-gate-sign", projectId: willowFlats.id, position: [6.5, -9.5], priority: "low", status: "open",
    title: "No emergency contact sign at the west gate",
    description: "The permit requires one at every entrance.",
    reporter: "surveyor", ageDays: 15,
  },
  {
    id: "issue-drain-tile", projectId: willowFlats.id, position: [8.1, -9.1], priority: "high", status: "closed",
    title: "Drain tile cut by the trencher",
    description: "A 200 mm clay tile that drains the neighbour's field.",
    reporter: "landman", assignee: "contractor", ageDays: 34,
    comments: [["contractor", "Spliced with solid pipe and bedded in gravel. The owner has seen it."]],
  },
  {
    id: "issue-washout", projectId: prairieGate.id, position: "t09", priority: "medium", status: "open",
    title: "Access road to T09 washed out",
    description: "Passable for a pickup, but not for the crane that is booked for the gearbox repair.",
    reporter: "operator", assignee: "operator", ageDays: 7, dueInDays: 12, photos: ["turbines"],
  },
  {
    id: "issue-grout", projectId: prairieGate.id, position: "t17", priority: "medium", status: "closed",
    title: "Foundation grout repair",
    description: "Spalling on the south side of the tower flange, over about 40 cm.",
    reporter: "operator", assignee: "contractor", ageDays: 540, photos: ["foundation"],
  },
]
