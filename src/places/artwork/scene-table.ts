import type { Scene } from './canvas';
import type { Options } from './pick';

export type SceneRow = [names: string[], scenes: Options<Scene>];

/** Finds a row's scenes by any one of its names. */
export function sceneTable(rows: SceneRow[]): ReadonlyMap<string, Options<Scene>> {
  return new Map(rows.flatMap(([names, scenes]) => names.map((name) => [name, scenes] as const)));
}
