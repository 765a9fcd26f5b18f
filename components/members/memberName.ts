import type { Translate } from '@/lib/i18n';
import type { MemberRead } from '@/services/api';

export function getMemberName(member: MemberRead, t: Translate): string {
  return member.display_name ?? t('sharing.members.unnamed');
}
