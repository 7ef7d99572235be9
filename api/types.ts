import type { components, paths } from "~/api/schema";

export type Schemas = components["schemas"];

/** The JSON body that the OpenAPI file declares for a route. */
export type RequestBody<
  Path extends keyof paths,
  Method extends "post" | "patch",
> = paths[Path][Method] extends { requestBody: { content: { "application/json": infer Body } } }
  ? Body
  : never;
