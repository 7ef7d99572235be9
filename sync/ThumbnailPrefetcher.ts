import { getPhotoUrl } from "~/api/photos";
import type { SyncContext } from "~/sync/context";
import type { Prop } from "~/types/entities";

const CONCURRENT_DOWNLOAD_COUNT = 2;
const DOWNLOAD_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 60_000;

/** Fills the image cache, so that lists have thumbnails without a connection. */
export class ThumbnailPrefetcher {
  private readonly downloads = new Map<string, Promise<void>>();
  private completedProps: Prop[] | null = null;
  private isRunning = false;

  constructor(private readonly context: SyncContext) {}

  /** Resolves when the download has succeeded, failed or timed out. */
  prefetchPhoto(photoId: string): Promise<void> {
    const download = this.downloads.get(photoId) ?? this.download(photoId);
    this.downloads.set(photoId, download);
    return download;
  }

  /** Prefetches the list thumbnail of each prop that is still out, while the production is open. */
  async prefetchProduction(productionId: string): Promise<void> {
    const { replicas, store, signal, startTimer } = this.context;
    const props = replicas.get(productionId)?.propIndex.props;
    const canContinue = () => {
      const { isOnline, openProduction } = store.getState();
      return isOnline && openProduction?.id === productionId && !signal.aborted;
    };
    if (!props || props === this.completedProps || this.isRunning || !canContinue()) {
      return;
    }

    const photoIds = props
      .flatMap(({ status, photos: [photo] }) => (photo && status !== "returned" ? photo.id : []))
      .filter((photoId) => !this.downloads.has(photoId));
    const remainingIds = [...photoIds].reverse();
    const runWorker = async () => {
      for (let id = remainingIds.pop(); id && canContinue(); id = remainingIds.pop()) {
        await this.prefetchPhoto(id);
      }
    };
    this.isRunning = true;
    await Promise.all(Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, runWorker));
    this.isRunning = false;
    this.completedProps = canContinue() ? props : null;
    const hasFailedDownload = photoIds.some((photoId) => !this.downloads.has(photoId));
    if (hasFailedDownload) {
      startTimer(() => (this.completedProps = null), RETRY_DELAY_MS);
    }
  }

  /** Clears the images of every production, since the cache cannot delete single ones. */
  async clearCache(): Promise<void> {
    await this.context.services.imageCache.clear();
    this.downloads.clear();
    this.completedProps = null;
  }

  private async download(photoId: string): Promise<void> {
    const { services, authorizationHeaders, startTimer } = this.context;
    const url = getPhotoUrl(services.apiUrl, photoId, "thumbnail");
    const isCached = await new Promise<boolean>((resolve) => {
      const cancelTimer = startTimer(() => resolve(false), DOWNLOAD_TIMEOUT_MS);
      services.imageCache
        .prefetch(url, authorizationHeaders)
        .then(resolve, () => resolve(false))
        .finally(cancelTimer);
    });
    if (!isCached) {
      this.downloads.delete(photoId);
    }
  }
}
