import type { Locale, Translate } from '@/lib/i18n';
import type {
  ImportPersonSummary,
  ImportPreview,
  ImportProblemRead,
  ImportResult,
  OmittedContent,
} from '@/services/api';
import { formatDateValue } from '@/utils/dateValue';
import { joinDetails } from '@/utils/text';

export type ProblemText = {
  title: string;
  reason: string;
  /** True for content that no circle holds, as opposed to a fault in the file. */
  isExpected: boolean;
};

/** "5 family links · 1 anniversary", or empty when only people are added. */
export function describeCounts(counts: ImportPreview | ImportResult, t: Translate): string {
  const keys = ['added_relation_count', 'added_anniversary_count', 'updated_person_count'] as const;
  return joinDetails(
    keys.map((key) => counts[key] > 0 && t(`imports.counts.${key}`, { count: counts[key] })),
  );
}

export function describeLifeDates(
  { birth, death }: Pick<ImportPersonSummary, 'birth' | 'death'>,
  t: Translate,
  locale: Locale,
): string {
  const birthText = birth ? formatDateValue(birth, t, locale) : '';
  return death ? `${birthText || '?'} – ${formatDateValue(death, t, locale)}` : birthText;
}

export function describeProblem(problem: ImportProblemRead, t: Translate): ProblemText {
  const row = problem.row_number !== null && t('imports.row', { number: problem.row_number });
  return {
    title: joinDetails([row, problem.name]) || problem.value || t('imports.unknownName'),
    reason: t(`imports.problems.${problem.code}`, {
      value: problem.value || t('imports.unknownName'),
    }),
    isExpected: false,
  };
}

export function describeOmittedContent({ kind, count }: OmittedContent, t: Translate): ProblemText {
  const reasonKey = kind === 'partial_wedding_dates' ? 'needsDay' : 'notKept';
  return {
    title: t(`imports.omitted.${kind}`, { count }),
    reason: t(`imports.omitted.${reasonKey}`),
    isExpected: true,
  };
}
