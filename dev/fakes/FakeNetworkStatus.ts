import type { NetworkStatus } from '@/services/network/NetworkStatus';

export class FakeNetworkStatus implements NetworkStatus {
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(private isOnline: boolean) {}

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}
