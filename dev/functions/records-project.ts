/** A second project in the Firestore emulator, which keeps dev records out of the app's data. */
export const RECORDS_PROJECT_ID = 'demo-yeswhere-records';
