import { onLog } from 'firebase/app';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

/**
 * The Firestore emulator sometimes corrupts a gRPC listen stream (firebase-tools#8654). The SDK takes that
 * for overload and waits a minute, so this reconnects at once. A phone uses another transport.
 */
export function recoverFromCorruptStream(getFirestores: () => Firestore[]) {
  onLog(({ message }) => {
    if (!message.includes('Received message larger than max')) return;
    for (const firestore of getFirestores()) {
      void disableNetwork(firestore);
      void enableNetwork(firestore);
    }
  });
}
