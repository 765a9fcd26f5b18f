import type { ImportPreview, ImportResult } from '@/services/api';

const COUNTS = {
  added_person_count: 1,
  updated_person_count: 0,
  added_relation_count: 0,
  added_anniversary_count: 0,
  problems: [],
  problem_count: 0,
};

export function createTestPreview(overrides: Partial<ImportPreview> = {}): ImportPreview {
  return {
    ...COUNTS,
    id: 'import-1',
    source: 'gedcom',
    new_people: [{ full_name: 'Ann Lee', birth: null, death: null }],
    new_person_count: 1,
    matches: [],
    omitted: [],
    ...overrides,
  };
}

export function createTestImportResult(overrides: Partial<ImportResult> = {}): ImportResult {
  const committedAt = '2027-01-11T12:00:00Z';
  return { ...COUNTS, id: 'import-1', source: 'gedcom', committed_at: committedAt, ...overrides };
}
