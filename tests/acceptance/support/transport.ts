import { Agent } from 'node:http';
import XMLHttpRequest from 'xhr2';

// The phone's build of Firestore talks through this.
globalThis.XMLHttpRequest = class extends XMLHttpRequest {
  // The emulator closes connections that Node's default agent would go on to reuse.
  nodejsHttpAgent = new Agent({ keepAlive: false });

  send(body) {
    // xhr2 warns about the empty body that Firestore gives each GET.
    super.send(body || undefined);
  }
};

// Its closed connections leave timers of 45 seconds behind, which must not keep Jest running.
const startTimer = setTimeout;
globalThis.setTimeout = (...timer) => startTimer(...timer).unref();
