import type { AxiosInstance } from "axios";

import type { RequestBody } from "~/api/types";

export async function createWarehouse(
  client: AxiosInstance,
  body: RequestBody<"/warehouses", "post">,
): Promise<void> {
  await client.post("/warehouses", body);
}

export async function editWarehouse(
  client: AxiosInstance,
  warehouseId: string,
  body: RequestBody<"/warehouses/{id}", "patch">,
): Promise<void> {
  await client.patch(`/warehouses/${warehouseId}`, body);
}

export async function deleteWarehouse(
  client: AxiosInstance,
  warehouseId: string,
  expectedPropCount: number,
): Promise<void> {
  await client.delete(`/warehouses/${warehouseId}`, { params: { expectedPropCount } });
}
