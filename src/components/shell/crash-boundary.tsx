import { Component, type ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AppProviders } from "@/components/shell/app-providers";
import { CrashScreen } from "@/components/shell/crash-screen";

interface CrashBoundaryProps {
  children: ReactNode;
  onError(error: unknown): void;
  /** Must remount the boundary, by changing its `key`. */
  onRestart(): void;
}

/**
 * Encloses the router too. React Native turns a render error that no boundary catches into a native
 * crash, whose report would carry the error's message.
 */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <SafeAreaProvider>
        <AppProviders>
          <CrashScreen onRestart={this.props.onRestart} />
        </AppProviders>
      </SafeAreaProvider>
    );
  }
}
