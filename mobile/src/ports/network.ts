import type { Unsubscribe } from './subscription';

export interface Network {
  /** Whether the phone has a connection; the server can still be unreachable. True until known otherwise. */
  isOnline: () => boolean;
  /** Also fires with `true` on a switch between Wi-Fi and cellular, which breaks open sockets. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}
