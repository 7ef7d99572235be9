import { createEmitter } from "~/dev/emitter";
import type { PushMessage, PushService } from "~/services/types";

export interface FakePushService extends PushService {
  registeredTokens: string[];
  emit(message: PushMessage): void;
}

export function createFakePushService(): FakePushService {
  const { subscribe, emit } = createEmitter<PushMessage>();
  const registeredTokens: string[] = [];
  return {
    registeredTokens,
    register: async (token) => {
      registeredTokens.push(token);
    },
    onMessage: subscribe,
    emit,
  };
}
