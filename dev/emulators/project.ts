/** A `demo-` id keeps the Firebase CLI and SDKs away from any real project. */
export const PROJECT_ID = 'demo-yeswhere';

export const LOOPBACK = '127.0.0.1';
