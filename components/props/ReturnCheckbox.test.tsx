import { screen } from "@testing-library/react-native";

import { ReturnCheckbox } from "~/components/props/ReturnCheckbox";
import type { PropItemActions } from "~/components/props/types";
import { buildProp } from "~/tests/factories";
import { renderProductionScreen } from "~/tests/renderProductionScreen";

it("is checked once the prop is returned, before the list passes its new version", async () => {
  const lamp = buildProp({ status: "pulled" });
  const { receiveChanges } = await renderProductionScreen(
    () => (
      <ReturnCheckbox prop={lamp} actions={{} as PropItemActions} label="Return" style={null} />
    ),
    { props: [lamp] },
  );

  await receiveChanges({ props: [{ ...lamp, status: "returned" }] });

  expect(screen.getByRole("checkbox", { name: "Return" })).toBeChecked();
});
