import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { failedWith } from '@/services/api-error';
import { recheckConnection } from '@/services/connection';
import { failureText } from '@/services/failure-text';
import { goBack } from '@/services/navigation';
import { BlankSlate } from './blank-slate';
import type { Action } from './button';
import { Notice } from './notice';
import { RowsSkeleton } from './skeleton';

type Read = Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & { refetch: () => unknown };

interface NotLoadedProps {
  query: Read;
  skeleton?: ReactNode;
}

function useRetryAction(query: Read): Action {
  const { t } = useTranslation();
  return {
    label: t('common.retry'),
    onPress() {
      recheckConnection();
      query.refetch();
    },
  };
}

interface RetryNoticeProps {
  query: Read & Pick<UseQueryResult, 'data' | 'isPlaceholderData'>;
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** Shown while `query`, which fills only part of a screen, has no data and is failed or offline. */
export function RetryNotice({ query, ...notice }: RetryNoticeProps): ReactNode {
  const retry = useRetryAction(query);
  const isStalled = query.isPaused || (query.error !== null && !query.isFetching);
  const hasData = query.data !== undefined && !query.isPlaceholderData;
  if (hasData || !isStalled) return null;
  return <Notice icon="cloud-off" action={retry} {...notice} />;
}

/** The three ways for a read to have no data: loading, offline and failed. */
export function NotLoaded({ query, skeleton = <RowsSkeleton /> }: NotLoadedProps): ReactNode {
  const { t } = useTranslation();
  const retry = useRetryAction(query);

  if (query.isFetching) return skeleton;
  if (query.isPaused || failedWith(query.error, 'unreachable')) {
    const words = { title: t('states.offlineTitle'), hint: t('states.offlineHint') };
    return <BlankSlate icon="cloud-off" action={retry} {...words} />;
  }
  if (!query.error) return skeleton;

  const hint = failureText(query.error);
  if (failedWith(query.error, 'not_found', 'forbidden')) {
    const leave = { label: t('states.goBack'), onPress: goBack };
    return <BlankSlate icon="visibility-off" title={t('states.gone')} hint={hint} action={leave} />;
  }
  return <BlankSlate icon="error-outline" title={t('states.failed')} hint={hint} action={retry} />;
}

interface LoadedProps<Data> extends NotLoadedProps {
  query: Read & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Shows a read's data, also while stale, unless the server says that it is gone. */
export function Loaded<Data>({ query, skeleton, children }: LoadedProps<Data>): ReactNode {
  if (query.data === undefined || failedWith(query.error, 'not_found')) {
    return <NotLoaded query={query} skeleton={skeleton} />;
  }
  return children(query.data);
}
