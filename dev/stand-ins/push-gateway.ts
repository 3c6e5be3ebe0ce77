import { tapListeners, type Destination, type Message, type Reminder } from '@/device/messages';
import type { Permission } from '@/device/permission';
import type { PushGateway } from '@/device/push-gateway';

type RecordingGateway = PushGateway & {
  record: { permission: Permission; shown: Message[]; reminders: Reminder[] };
  /** A tap before anyone listens is kept, as the one that launches a real app is. */
  tap: (message: Message) => void;
};

/** Keeps notifications in memory. The phone's owner says yes when first asked. */
export function recordingGateway(initially: Permission = 'unasked'): RecordingGateway {
  const record: RecordingGateway['record'] = { permission: initially, shown: [], reminders: [] };
  const handlers = new Set<(destination: Destination) => boolean>();
  let unheardTap: Destination | null = null;

  function offerTap(): void {
    for (const handle of handlers) if (unheardTap && handle(unheardTap)) unheardTap = null;
  }

  function onTap(handle: (destination: Destination) => boolean): () => void {
    handlers.add(handle);
    offerTap();
    return () => handlers.delete(handle);
  }

  function change(changes: Partial<RecordingGateway['record']>): Promise<void> {
    if (record.permission === 'granted') Object.assign(record, changes);
    return Promise.resolve();
  }

  return {
    record,
    tap: (message) => {
      unheardTap = message.opens;
      offerTap();
    },
    ...tapListeners(onTap),
    permission: () => Promise.resolve(record.permission),
    register: () => {
      if (record.permission === 'unasked') record.permission = 'granted';
      return Promise.resolve(record.permission);
    },
    show: (message) => change({ shown: [...record.shown, message] }),
    setReminders: (reminders) => change({ reminders }),
    dismissAll: () => change({ shown: [] }),
  };
}
