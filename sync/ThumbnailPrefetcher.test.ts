import { getSyncEngine } from "~/hooks/useSessionStore";
import { buildProp } from "~/tests/factories";
import { createEngineFixture } from "~/tests/sync/engineFixture";

it("prefetches the thumbnails of the props that are still out", async () => {
  const [pulled, returned] = [buildProp(), buildProp({ status: "returned" })];

  const { services } = await createEngineFixture({ props: [pulled, returned] });

  const { uri, headers } = getSyncEngine().getPhotoSource(pulled.photos[0]!, "thumbnail");
  expect(jest.mocked(services.imageCache.prefetch).mock.calls).toEqual([[uri, headers]]);
});

describe("after a failed download", () => {
  async function failDownload() {
    const { api, services, pollProduction } = await createEngineFixture({ props: [] });
    const prefetch = jest.mocked(services.imageCache.prefetch).mockResolvedValueOnce(false);
    api.addPage({ props: [buildProp()] });
    await pollProduction();
    return { timers: api.timers, prefetch };
  }

  it("does not retry on every poll", async () => {
    const { timers, prefetch } = await failDownload();

    await timers.advance(30_000);

    expect(prefetch).toHaveBeenCalledTimes(1);
  });

  it("retries after a minute although no prop has changed", async () => {
    const { timers, prefetch } = await failDownload();

    await timers.advance(66_000);

    expect(prefetch).toHaveBeenCalledTimes(2);
  });
});
