/**
 * The phone of server/fault_tests. It captures `photoCount` photos, never taps Retry, and prints one
 * JSON object for each event until no change is queued.
 */
import { readFileSync } from "node:fs";
import { setTimeout } from "node:timers/promises";

import { NO_CAPTURE_DETAILS } from "~/tests/factories";
import { Phone } from "~/tests/sync/Phone";
import type { Authentication } from "~/types/entities";

interface Options {
  apiUrl: string;
  authentication: Authentication;
  productionId: string;
  photoPath: string;
  photoCount: number;
}

const BATCH_SIZE = 25;
const CHECK_INTERVAL_MS = 100;

function printEvent(type: string, fields: object = {}): void {
  console.log(JSON.stringify({ type, ...fields }));
}

function printResponses(phone: Phone): void {
  phone.intercept = async (request, send) => {
    const response = await send(request);
    if (request.url.pathname.endsWith("/changes")) {
      printEvent("polled", { status: response.status });
    } else if (request.url.pathname.endsWith("/photos") && response.status < 300) {
      printEvent("uploaded");
    }
    return response;
  };
}

async function uploadPhotos(options: Options): Promise<void> {
  const phone = new Phone({ apiUrl: options.apiUrl });
  printResponses(phone);
  await phone.start();
  await phone.session.acceptAuthentication(options.authentication);
  await phone.engine.refreshProductions();
  phone.engine.openProduction(options.productionId);

  const jpeg = readFileSync(options.photoPath);
  const captures = Array.from({ length: options.photoCount }, () => phone.takePhoto(jpeg));
  captures.forEach(({ propId, photo }) => printEvent("captured", { propId, photoId: photo.id }));
  for (let index = 0; index < captures.length; index += BATCH_SIZE) {
    const batch = captures.slice(index, index + BATCH_SIZE);
    await phone.engine.createCaptures(options.productionId, batch, NO_CAPTURE_DETAILS);
  }

  while (
    phone.state.waitingChanges.some(({ state }) => state === "queued" || state === "uploading")
  ) {
    await setTimeout(CHECK_INTERVAL_MS);
  }
  await phone.engine.pollProduction(options.productionId);
  printEvent("finished", {
    waitingChanges: phone.state.waitingChanges,
    photoIds: phone.state.openProduction?.props.flatMap((prop) => prop.photos.map(({ id }) => id)),
  });
  phone.destroy();
}

void uploadPhotos(JSON.parse(process.argv[2]!));
