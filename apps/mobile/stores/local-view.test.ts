import { expect, test } from "vitest"
import { createStore } from "zustand/vanilla"
import { createLocalView } from "./local-view"

function buildMutation(sequence, operation, fields, collection = "sites") {
  const writes = [{ operation, collection, documentId: "a", fields }]
  return { id: `mutation-${sequence}`, sequence, projectId: "project", call: null, writes }
}

const CREATE = buildMutation(1, "create", { name: "East Bench" })
const RENAME = buildMutation(2, "update", { name: "West Bench" })

function openView(initialQueue) {
  const queue = createStore(() => ({ mutations: initialQueue }))
  const view = createLocalView(
    createStore(() => ({ scopes: {} })),
    { ...queue, listItems: () => queue.getState().mutations },
  )
  const listSites = () => view.listDocuments("project", "sites")
  return {
    listSites,
    initialSites: listSites(),
    setQueue: (mutations) => queue.setState({ mutations }),
  }
}

test("applies a mutation that is appended to the queue", () => {
  const { listSites, setQueue } = openView([CREATE])

  setQueue([CREATE, RENAME])

  expect(listSites()).toMatchObject([{ name: "West Bench" }])
})

test("reverts a mutation that is removed from the queue", () => {
  const { listSites, setQueue } = openView([CREATE, RENAME])

  setQueue([CREATE])

  expect(listSites()).toMatchObject([{ name: "East Bench" }])
})

test("keeps the identity of a list when a queued call changes no field", () => {
  const { listSites, initialSites, setQueue } = openView([CREATE])

  setQueue([CREATE, { ...buildMutation(2, "update", {}), call: { name: "importReadings" } }])

  expect(listSites()).toBe(initialSites)
})

test("keeps the identity of a list when another collection changes", () => {
  const { listSites, initialSites, setQueue } = openView([CREATE])

  setQueue([CREATE, buildMutation(2, "create", {}, "parcels")])

  expect(listSites()).toBe(initialSites)
})
