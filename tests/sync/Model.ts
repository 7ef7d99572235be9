import type { Phone } from "~/tests/sync/Phone";
import type { Capture, WaitingChange } from "~/types/sync";

/** What the users did and what the app confirmed, against which the outcome is checked. */
export class Model {
  /** Confirmed photos that their user has not discarded, by file name. */
  readonly photos = new Map<string, Capture & { phone: Phone }>();
  readonly notes: { propId: string; text: string; phone: Phone }[] = [];
  /** Includes those whose confirmation a crash interrupted. */
  readonly attemptedPhotoIds = new Set<string>();
  /** Props that a user asked to delete, or whose capture was discarded or saved elsewhere. */
  readonly abandonedPropIds = new Set<string>();
  /** Props whose deletion the server committed. */
  readonly deletedPropIds = new Set<string>();
  readonly removedPhones = new Set<Phone>();
  hasDeletedWarehouse = false;

  removePhoto({ photo, kind }: WaitingChange): void {
    this.photos.delete(photo!.localFileName!);
    if (kind === "capture") {
      this.abandonedPropIds.add(photo!.propId);
    }
  }
}
