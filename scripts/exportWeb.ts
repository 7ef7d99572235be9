import path from "node:path";

import { BUILD_DIRECTORY } from "~/scripts/paths";
import { exportWebPreview } from "~/scripts/webPreview";

const outputDirectory = process.argv[2] ?? path.join(BUILD_DIRECTORY, "web");

void exportWebPreview(outputDirectory).then(() => console.log(`Exported to ${outputDirectory}`));
