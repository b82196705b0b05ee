import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Filtering } from '@/components/filters';
import { BlankSlate, type Action } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { without } from '@/utils/params';

interface CatalogEmptyProps extends Filtering {
  catalog: 'marketplace' | 'lessons' | 'concerts';
  icon: IconName;
  publishAction: Action;
}

/** Offers to clear the filters or, if none is set, to publish the first post. */
export function CatalogEmpty({
  catalog,
  icon,
  publishAction,
  values,
  onChange,
}: CatalogEmptyProps): ReactNode {
  const { t } = useTranslation();
  const activeParams = Object.keys(values);
  if (activeParams.length === 0) {
    return (
      <BlankSlate
        icon={icon}
        title={t(`${catalog}.empty`)}
        hint={t(`${catalog}.emptyHint`)}
        action={publishAction}
      />
    );
  }
  return (
    <BlankSlate
      icon="search-off"
      title={t(`${catalog}.noMatch`)}
      hint={t(`${catalog}.noMatchHint`)}
      action={{ label: t('trade.clearFilters'), onPress: () => onChange(without(activeParams)) }}
    />
  );
}
