import { createEmitter } from "~/dev/emitter";
import type { PushMessage, PushService } from "~/services/types";

export interface FakePushService extends PushService {
  emit(message: PushMessage): void;
}

export function createFakePushService(): FakePushService {
  const { subscribe, emit } = createEmitter<PushMessage>();
  return { register: async () => {}, onMessage: subscribe, emit };
}
