import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { CircleRead } from '@/services/api';
import { joinDetails } from '@/utils/text';

import { circleTypeStyles } from './circleTypes';

type CircleRowProps = { circle: CircleRead } & Pick<ListRowProps, 'onPress' | 'role' | 'isChecked'>;

export function CircleRow({ circle, ...rowProps }: CircleRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={circle.name}
      titleVariant="name"
      subtitle={joinDetails([
        t('circles.memberCount', { count: circle.member_count }),
        t(`circles.roles.${circle.role}`),
      ])}
      {...circleTypeStyles[circle.type]}
      {...rowProps}
    />
  );
}
