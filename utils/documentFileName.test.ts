import { getDocumentFileName } from "~/utils/documentFileName";

const CREATED_AT = new Date(2027, 0, 10, 14, 5, 1);

it("names the kind, the scope and the local time", () => {
  expect(getDocumentFileName("pull_list", "Étagère 椅子", CREATED_AT)).toBe(
    "documents/Pull list Étagère 椅子 2027-01-10 140501.pdf",
  );
});

it("leaves out characters that a path or a URL would interpret", () => {
  expect(getDocumentFileName("csv", '../a/b: 50% #1?"', CREATED_AT)).toBe(
    "documents/Spreadsheet a b 50 1 2027-01-10 140501.csv",
  );
});

it("stays within 255 bytes for the longest name", () => {
  const fileName = getDocumentFileName("loss_report", "𠮷".repeat(80), CREATED_AT);

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
