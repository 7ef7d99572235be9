import type { SyncNotice, WaitingChange } from "~/types/sync";
import {
  getChangeSummary,
  getFailureReason,
  getNoticeMessage,
  getSubjectTitle,
} from "~/utils/changeText";

const subject = { name: "Lamp", serialNumber: 7, count: 1 };

it.each([
  [subject, "Lamp"],
  [{ ...subject, name: "" }, "Prop 7"],
  [{ ...subject, name: "", serialNumber: null }, "Unnamed prop"],
  [{ ...subject, count: 400 }, "400 props"],
])("titles the subject %j as %s", (changeSubject, expected) => {
  expect(getSubjectTitle(changeSubject)).toBe(expected);
});

it.each([
  [{ kind: "capture", changes: null }, "New prop"],
  [{ kind: "editProps", changes: { status: "returned" } }, "Returned"],
  [{ kind: "editProps", changes: { note: "" } }, "Note edited"],
  [{ kind: "editProps", changes: { currentLocation: "Truck" } }, "Moved to Truck"],
  [{ kind: "editProps", changes: { isDamaged: true } }, "Edited"],
])("summarises the change %j as %s", (change, expected) => {
  expect(getChangeSummary(change as WaitingChange)).toBe(expected);
});

it("falls back to a generic reason for an unknown error code", () => {
  expect(getFailureReason("unlisted_code")).toBe("The server could not accept it");
});

it.each<[SyncNotice, string]>([
  [
    { type: "refused", kind: "editProps", subject, errorCode: "not_member" },
    "Your change to “Lamp” was undone. You are no longer in this production",
  ],
  [
    { type: "refused", kind: "capture", subject, errorCode: "too_large" },
    "The photo of “Lamp” was not saved. The photo is too large",
  ],
  [{ type: "superseded", subject, fields: ["status", "note"] }, "Note changed by another member"],
  [{ type: "superseded", subject, fields: ["status"] }, "Another member changed “Lamp” after you"],
  [
    { type: "membershipEnded", productionId: "1", productionName: "Pilot", isDeleted: false },
    "You are no longer in Pilot",
  ],
  [
    { type: "membershipEnded", productionId: "1", productionName: "Pilot", isDeleted: true },
    "Pilot has been deleted",
  ],
  [{ type: "replicaRebuilt" }, "Reloading this production. Your waiting changes are safe."],
  [{ type: "storageFull" }, "Your phone's storage is full. Free up some space and try again."],
])("formats the notice %j", (notice, expected) => {
  expect(getNoticeMessage(notice)).toBe(expected);
});
