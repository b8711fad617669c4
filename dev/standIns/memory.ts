import { createCell, type Cell } from '@/utils/cell';

/** State of the pretend phone, such as its clock, that outlives a restart of the app. */
export type Remember = <Value>(key: string, initial: Value) => Cell<Value>;

export function rememberIn(storage: Pick<Storage, 'getItem' | 'setItem'>): Remember {
  return <Value>(key: string, initial: Value) => {
    const saved = storage.getItem(`stand-in/${key}`);
    const cell = createCell(saved ? (JSON.parse(saved) as Value) : initial);
    cell.subscribe(() => storage.setItem(`stand-in/${key}`, JSON.stringify(cell.get())));
    return cell;
  };
}
