import type { QueryKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { getErrorCode, reportError, type FormErrorTarget } from '@/lib/errors';

import { useApiMutation } from './useApiMutation';

type VersionedRecord = { id: string; version: number };

type RecordSaveOptions<Input, Saved> = {
  /** The record being edited. Without it, `save` creates one. */
  record?: VersionedRecord;
  /** The ID of a create that an earlier session may have sent. */
  resumedId?: string;
  create: (body: Input & { id: string }) => Promise<Saved>;
  update: (id: string, body: Input & { version: number }) => Promise<Saved>;
  fetchLatest: (id: string) => Promise<Saved>;
  invalidates?: QueryKey[];
  /** Writes a saved or newer record to the cache. */
  onRecord?: (record: Saved) => unknown;
};

type SaveOptions<Saved, Values extends FieldValues> = {
  form?: FormErrorTarget<Values>;
  successMessage?: string;
  onSuccess?: (record: Saved) => void;
  /** The toast's retry action. It should submit the form again, to include later edits. */
  retry?: () => void;
};

export type Conflict<Saved> = {
  latest: Saved;
  /** Bases later saves on `latest`. The caller resets its form to it. */
  acceptLatest: () => void;
  /** Saves the rejected input over `latest`. */
  overwrite: () => void;
};

export type RecordSave<Input, Saved> = {
  save: <Values extends FieldValues>(input: Input, options?: SaveOptions<Saved, Values>) => void;
  isPending: boolean;
  /** The ID that the record has, or will have. */
  recordId: string;
  /** Set after 409 `stale_version`. Pass it to ConflictSheet. */
  conflict: Conflict<Saved> | null;
};

/** Saves one form's record: an idempotent create, or an update of the version that the form read. */
export function useRecordSave<Input extends object, Saved extends VersionedRecord>({
  record,
  resumedId,
  create,
  update,
  fetchLatest,
  invalidates,
  onRecord,
}: RecordSaveOptions<Input, Saved>): RecordSave<Input, Saved> {
  const [recordId] = useState(() => record?.id ?? resumedId ?? randomUUID());
  // Not read from `record` on each render: a background refetch would hide a conflict.
  const [baseVersion, setBaseVersion] = useState(record?.version);
  const [attemptedInputs] = useState(() => new Set<string>());
  const [conflict, setConflict] = useState<Conflict<Saved> | null>(null);

  async function createRecord(input: Input): Promise<Saved> {
    attemptedInputs.add(JSON.stringify(input));
    const created = await create({ ...input, id: recordId });
    // The server may have stored an earlier attempt whose response was lost, and replayed it.
    const mayBeOutdated = resumedId !== undefined || attemptedInputs.size > 1;
    return mayBeOutdated ? update(recordId, { ...input, version: created.version }) : created;
  }

  const mutation = useApiMutation({
    mutationFn: ({ input, version }: { input: Input; version?: number }) =>
      version === undefined ? createRecord(input) : update(recordId, { ...input, version }),
    invalidates,
    async onSuccess(saved) {
      setBaseVersion(saved.version);
      await onRecord?.(saved);
    },
  });

  function saveVersion<Values extends FieldValues>(
    input: Input,
    version: number | undefined,
    options: SaveOptions<Saved, Values> = {},
  ): void {
    async function loadConflict(): Promise<void> {
      const latest = await fetchLatest(recordId);
      await onRecord?.(latest);
      setConflict({
        latest,
        acceptLatest: () => setBaseVersion(latest.version),
        overwrite: () => saveVersion(input, latest.version, options),
      });
    }

    function handleError(error: unknown): true {
      if (getErrorCode(error) === 'stale_version') {
        loadConflict().catch((loadError: unknown) => reportError(loadError, options));
      } else {
        reportError(error, options);
      }
      return true;
    }

    mutation.mutate({ input, version }, { ...options, onError: handleError });
  }

  return {
    save: (input, options) => saveVersion(input, baseVersion, options),
    isPending: mutation.isPending,
    recordId,
    conflict,
  };
}
