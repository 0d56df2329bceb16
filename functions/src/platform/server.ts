import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

/** What every handler depends on. Tests and the demo hand in their own clock. */
export interface Server {
  firestore: Firestore;
  auth: Auth;
  getTime: () => number;
}

export function getServer(): Server {
  const app = getApps()[0] ?? initializeApp();
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    getTime: Date.now,
  };
}
