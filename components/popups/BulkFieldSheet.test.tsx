import { screen } from "@testing-library/react-native";
import { Calendar } from "react-native-paper-dates";

import { BulkFieldSheet } from "~/components/popups/BulkFieldSheet";
import { useProps } from "~/hooks/useOpenProduction";
import { buildProp, buildWarehouse } from "~/tests/factories";
import { renderProductionScreen } from "~/tests/renderProductionScreen";
import { toLocalDate } from "~/utils/calendarDate";

jest.mock("react-native-paper-dates", () => ({
  ...jest.requireActual("react-native-paper-dates"),
  Calendar: jest.fn(() => null),
}));

const warehouse = buildWarehouse({ dueDate: "2031-05-20" });

function DueDateScreen() {
  return (
    <BulkFieldSheet field="dueDate" props={useProps()} onEdit={jest.fn()} onClose={jest.fn()} />
  );
}

function renderSheet(ownDueDates: (string | null)[]) {
  const props = ownDueDates.map((dueDate) => buildProp({ warehouseId: warehouse.id, dueDate }));
  return renderProductionScreen(DueDateScreen, { warehouses: [warehouse], props });
}

function getCalendarProps() {
  return jest.mocked(Calendar).mock.lastCall?.[0];
}

it("marks the due date that a prop inherits from its warehouse", async () => {
  await renderSheet([null]);

  expect(getCalendarProps()).toMatchObject({ date: toLocalDate("2031-05-20") });
});

it("marks a prop's own due date instead of its warehouse's", async () => {
  await renderSheet(["2031-07-01"]);

  expect(getCalendarProps()).toMatchObject({ date: toLocalDate("2031-07-01") });
});

it("marks no date for props that are due on different days", async () => {
  await renderSheet([null, "2031-07-01"]);

  expect(getCalendarProps()).toMatchObject({ date: undefined });
});

it("does not offer to clear an inherited due date", async () => {
  await renderSheet([null]);

  expect(screen.queryByRole("button", { name: "Clear date" })).toBeNull();
});
