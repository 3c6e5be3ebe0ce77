import type { Clock, PushSender } from './dependencies';
import type { Catalog } from './places/catalog';

/** What each function is built with. */
export type Context = { push: PushSender; now: Clock; catalog: Catalog };
