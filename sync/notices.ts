import type { Unsubscribe } from "~/services/types";
import type { SyncNotice } from "~/types/sync";

type NoticeListener = (notice: SyncNotice) => void;

interface NoticeChannel {
  notify: NoticeListener;
  subscribeToNotices: (listener: NoticeListener) => Unsubscribe;
}

/** Buffers notices while there is no listener: the engine starts sending before a screen mounts. */
export function createNoticeChannel(): NoticeChannel {
  const listeners = new Set<NoticeListener>();
  const bufferedNotices: SyncNotice[] = [];
  return {
    notify(notice) {
      if (listeners.size === 0) {
        bufferedNotices.push(notice);
      }
      listeners.forEach((listener) => listener(notice));
    },
    subscribeToNotices(listener) {
      listeners.add(listener);
      bufferedNotices.splice(0).forEach((notice) => listener(notice));
      return () => void listeners.delete(listener);
    },
  };
}
