import { execFileSync } from "node:child_process";

import { PYTHON_PATH, SERVER_DIRECTORY } from "~/scripts/paths";

/** Calls a reader of the server's tests on the PDF at `filePath`. */
function readPdf<Result>(reader: string, filePath: string): Result {
  const script = `import json, sys; from tests.reports.pdf import *; print(json.dumps(${reader}(sys.argv[1])))`;
  const options = { cwd: SERVER_DIRECTORY, encoding: "utf8" } as const;
  return JSON.parse(execFileSync(PYTHON_PATH, ["-c", script, filePath], options));
}

/** Returns the text of all pages, with its white space collapsed. */
export function readPdfText(filePath: string) {
  return readPdf<string>("read_text", filePath);
}

/** Returns the content of each QR code on the first page. */
export function decodeQrCodes(filePath: string) {
  return Object.keys(readPdf<object>("decode_qr_codes", filePath));
}
