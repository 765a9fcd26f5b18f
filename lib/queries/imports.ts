import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { useDeviceServices } from '@/lib/deviceServices';
import { useActiveCircle } from '@/lib/session/activeCircle';
import {
  commitImport,
  exportGedcom,
  getCommitProgress,
  listImports,
  mergePeople,
  previewContactsImport,
  undoImport,
  type Contact,
  type DateOrder,
  type ImportDecision,
  type ImportPreview,
  type ImportResult,
  type ImportUndoResult,
  type PersonMergeResult,
} from '@/services/api';
import type { DeviceContact } from '@/services/device/contacts';
import type { LocalFile } from '@/services/device/fileUploader';
import { uploadFile } from '@/services/uploadFile';
import { getContactBirth } from '@/utils/contactList';

import { circleListKey } from './queryClient';
import { useApiMutation, type ApiMutation } from './useApiMutation';

/** A circle of 20,000 people takes longer than an ordinary request may. */
const BULK_TIMEOUT_MS = 180_000;
const PROGRESS_INTERVAL_MS = 500;

type FilePreviewRequest = {
  file: LocalFile;
  dateOrder?: DateOrder;
  onProgress: (progress: number) => void;
};

function getDependentKeys(circleId: string): QueryKey[] {
  return [['circles', circleId], circleListKey];
}

/** The viewer's latest imports that can still be undone. */
export function useImports(): UseQueryResult<ImportResult[]> {
  const { id: circleId } = useActiveCircle();
  return useQuery({
    queryKey: ['circles', circleId, 'imports'],
    queryFn: async () => (await listImports({ path: { circle_id: circleId } })).data,
  });
}

export function usePreviewFile(): ApiMutation<ImportPreview, FilePreviewRequest> {
  const { id: circleId } = useActiveCircle();
  const { fileUploader } = useDeviceServices();
  return useApiMutation({
    mutationFn({ file, dateOrder, onProgress }: FilePreviewRequest) {
      const query = dateOrder ? `?date_order=${dateOrder}` : '';
      const path = `/circles/${circleId}/imports${query}`;
      return uploadFile<ImportPreview>(fileUploader, { path, file, onProgress });
    },
  });
}

function toRequestContact(contact: DeviceContact): Contact {
  const birth = getContactBirth(contact);
  return {
    first_name: contact.first_name,
    middle_name: contact.middle_name,
    last_name: contact.last_name,
    birth_last_name: contact.birth_last_name,
    phone: contact.phone,
    birth_year: birth?.year,
    birth_month: birth?.month,
    birth_day: birth?.day,
  };
}

export function usePreviewContacts(): ApiMutation<ImportPreview, DeviceContact[]> {
  const { id: circleId } = useActiveCircle();
  return useApiMutation({
    async mutationFn(contacts: DeviceContact[]) {
      const { data } = await previewContactsImport({
        path: { circle_id: circleId },
        body: { contacts: contacts.map(toRequestContact) },
        timeout: BULK_TIMEOUT_MS,
      });
      return data;
    },
  });
}

export function useCommitImport(importId: string): ApiMutation<ImportResult, ImportDecision[]> {
  const { id: circleId } = useActiveCircle();
  return useApiMutation({
    async mutationFn(decisions: ImportDecision[]) {
      const path = { circle_id: circleId, import_id: importId };
      return (await commitImport({ path, body: { decisions }, timeout: BULK_TIMEOUT_MS })).data;
    },
    invalidates: getDependentKeys(circleId),
  });
}

/** Polls the share of a running commit that is written, from 0 to 1. */
export function useCommitProgress(importId: string): UseQueryResult<number> {
  const { id: circleId } = useActiveCircle();
  return useQuery({
    queryKey: ['commitProgress', importId],
    async queryFn() {
      const path = { circle_id: circleId, import_id: importId };
      return (await getCommitProgress({ path })).data.fraction;
    },
    refetchInterval: PROGRESS_INTERVAL_MS,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useUndoImport(importId: string): ApiMutation<ImportUndoResult> {
  const { id: circleId } = useActiveCircle();
  return useApiMutation({
    async mutationFn() {
      const path = { circle_id: circleId, import_id: importId };
      return (await undoImport({ path, timeout: BULK_TIMEOUT_MS })).data;
    },
    invalidates: getDependentKeys(circleId),
  });
}

/** Downloads the circle as GEDCOM and opens the share sheet. */
export function useShareGedcom(): ApiMutation<void> {
  const { id: circleId } = useActiveCircle();
  const { sharing } = useDeviceServices();
  return useApiMutation({
    async mutationFn() {
      const { data } = await exportGedcom({
        path: { circle_id: circleId },
        timeout: BULK_TIMEOUT_MS,
      });
      const mimeType = 'text/vnd.familysearch.gedcom';
      await sharing.shareFile({ name: 'rowan-tree.ged', mimeType, content: data });
    },
  });
}

type MergeRequest = { keptId: string; duplicateId: string };

export function useMergePeople(): ApiMutation<PersonMergeResult, MergeRequest> {
  const { id: circleId } = useActiveCircle();
  return useApiMutation({
    async mutationFn({ keptId, duplicateId }: MergeRequest) {
      const path = { circle_id: circleId, person_id: keptId };
      return (await mergePeople({ path, body: { duplicate_id: duplicateId } })).data;
    },
    invalidates: getDependentKeys(circleId),
  });
}
