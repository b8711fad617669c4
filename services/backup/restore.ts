import * as v from 'valibot';

import { pictureNames } from '@/core/backup/brandKit';
import { backupRefusal, readBackupFile, type BackupFile } from '@/core/backup/file';
import { mergeItems, type Tally } from '@/core/backup/merge';
import type { Clock } from '@/services/clock/ports';
import { brandKitRecord, pictureNameSchema } from '@/services/posts/posts.records';
import type { Services } from '@/services/services.types';
import type { RecordKind } from '@/services/storage/records';
import type { Vault } from '@/services/storage/vault';
import { t } from '@/utils/i18n';
import { Refusal } from '@/utils/refusal';

import { mayTravel } from './backUp';
import { PARTS, type PartLabel, type Restoring } from './parts';

type Needs = Pick<Services, 'vault' | 'pictures' | 'log'> & { clock: Pick<Clock, 'now'> };

/** A backup whose records have been checked and brought up to this app's versions. */
export interface Backup extends Omit<BackupFile, 'records'> {
  values: ReadonlyMap<RecordKind<unknown>, unknown>;
  unreadable: number;
}

/** Throws a `Refusal` that names what is wrong with the file. */
export function openBackup(text: string): Backup {
  const { records, setAside, ...rest } = readBackupFile(text);
  if (!v.is(v.array(pictureNameSchema), Object.keys(rest.pictures))) throw backupRefusal('damaged');
  const values = new Map<RecordKind<unknown>, unknown>();
  let unreadable = 0;
  for (const [name, envelope] of Object.entries(records)) {
    const kind = PARTS.find((part) => part.kind.name === name)?.kind;
    if (!kind || envelope.version > kind.version) throw backupRefusal('newer');
    const unpacked = kind.unpack(envelope);
    if ('value' in unpacked) values.set(kind, unpacked.value);
    unreadable += unpacked.unreadable;
  }
  return { ...rest, values, unreadable, setAside: setAside.filter(mayTravel) };
}

/** True until the user has made a reminder, to-do, draft or anything else that comes in lists. */
export const isNewPhone = (vault: Vault) =>
  PARTS.every(({ kind }) => {
    const value = vault.open(kind).get();
    return !Array.isArray(value) || value.length === 0;
  });

function mergesOf({ vault, clock }: Needs, { values, pictures }: Backup, withSettings: boolean) {
  const restoring: Restoring = {
    now: clock.now(),
    withSettings,
    pictures,
    onPhone: (kind) => vault.open(kind).get(),
    inBackup: <Value>(kind: RecordKind<Value>) => values.get(kind) as Value | undefined,
  };
  return PARTS.filter(({ kind }) => values.has(kind)).map(({ kind, label, merge }) => ({
    kind,
    label,
    into: (mine: unknown) => merge(mine, values.get(kind), restoring),
  }));
}

/** What a restore would do, for each kind that the backup has any of. */
export function previewRestore(services: Needs, backup: Backup, withSettings: boolean) {
  const { vault } = services;
  const rows: (Tally & { label: PartLabel })[] = [];
  for (const { kind, label, into } of mergesOf(services, backup, withSettings)) {
    const { tally } = into(vault.open(kind).get());
    if (label && tally) rows.push({ label, ...tally });
  }
  const copies = mergeItems(vault.asideCopies(), backup.setAside, {
    idOf: ({ key, text }) => key + text,
  });
  rows.push({ label: 'setAside', ...copies.tally });
  return rows.filter(({ added, present, noRoom }) => added + present + noRoom > 0);
}

/** Adds the backup to the phone, or throws a `Refusal` having changed nothing. */
export async function restore(services: Needs, backup: Backup, withSettings: boolean) {
  const { vault, pictures, log } = services;
  const inUse = () => pictureNames(vault.open(brandKitRecord).get());
  const changes = mergesOf(services, backup, withSettings).map(({ kind, into }) => ({
    kind,
    change: (mine: unknown) => into(mine).value,
  }));

  // Pictures go first, since a file that no record names is harmless.
  async function store() {
    for (const [name, base64] of Object.entries(backup.pictures)) {
      const isHere = inUse().includes(name) && pictures.uriOf(name) !== null;
      if (!isHere) await pictures.writeBase64(name, base64);
    }
    return vault.commit(changes, backup.setAside);
  }

  const warn = (cause: unknown) => log('warn', 'backup', 'A step of the restore failed', cause);
  const stored = await store().catch(warn);
  // While a change is unsaved, the stored kit may name a picture that the one in memory does not.
  if (!vault.unsaved.get()) await pictures.eraseAll(inUse()).catch(warn);
  if (!stored) throw new Refusal(t('backup.notStored'));
}
