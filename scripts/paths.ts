import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "..");
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
/** Ignored by git. */
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, "build");
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv", "bin", "python");
