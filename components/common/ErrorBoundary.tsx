import { Component, type ReactElement, type ReactNode } from "react";

import { CrashNotice } from "~/components/common/CrashNotice";

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a crashed screen with a restart button. Stored data is not touched. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactElement {
    return this.state.hasError ? <CrashNotice /> : <>{this.props.children}</>;
  }
}
