import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");
/** Generated files. Git ignores this directory. */
export const DATA_DIRECTORY = path.join(PREVIEW_DIRECTORY, ".data");
