import { useDeferredValue, type ReactElement } from "react";

interface DeferredItemProps {
  isDeferred: boolean;
  children: ReactElement;
}

/** While `isDeferred`, keeps the previous `children` until a low-priority render replaces them. */
export function DeferredItem({ isDeferred, children }: DeferredItemProps): ReactElement {
  const deferredChildren = useDeferredValue(children);
  return isDeferred ? deferredChildren : children;
}
