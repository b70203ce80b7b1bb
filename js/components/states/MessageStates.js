import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../errorMessages';
import {EmptyState} from './EmptyState';

export function NoResults({query, onClear}) {
  const {t} = useTranslation('common');
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('states.noResultsTitle')}
      message={t('states.noResultsMessage', {query: query.trim()})}
      actionLabel={onClear && t('actions.clear')}
      actionVariant="secondary"
      onAction={onClear}
    />
  );
}

export function ErrorState({error, onRetry}) {
  const {t} = useTranslation('common');
  const isOffline = error?.code === 'network';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'error'}
      title={t('states.errorTitle')}
      message={getErrorMessage(error)}
      actionLabel={t('actions.retry')}
      actionIcon="refresh"
      onAction={() => onRetry()}
    />
  );
}

export function RecordRemoved({title, message}) {
  const {t} = useTranslation('common');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="file-hidden"
      tone="neutral"
      title={title ?? t('states.removedTitle')}
      message={message ?? t('states.removedMessage')}
      actionLabel={t('actions.goBack')}
      actionVariant="secondary"
      onAction={() => navigation.goBack()}
    />
  );
}
