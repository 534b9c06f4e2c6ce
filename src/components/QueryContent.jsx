import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { describeError } from '../utils/errors';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/**
 * Renders children(query.data), or the loading, error or no-permission state.
 * Cached data stays on screen when a refetch fails, unless the server refused it.
 */
export function QueryContent({ query, skeletonStyle, children }) {
  const { t } = useTranslation();
  const { data, error } = query;

  if (error?.status === 403) {
    return (
      <EmptyState
        icon={Lock}
        title={t('states.forbiddenTitle')}
        hint={t('states.forbiddenHint')}
      />
    );
  }
  if (error?.status === 404) {
    return (
      <EmptyState
        icon={FileX}
        title={t('errors.not_found')}
        hint={t('states.notFoundHint')}
      />
    );
  }
  if (data !== undefined) {
    return children(data);
  }
  if (error) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('states.errorTitle')}
        hint={describeError(error).title}
        action={{
          label: t('common.retry'),
          icon: RotateCw,
          onPress: query.refetch,
        }}
      />
    );
  }
  return <Skeleton style={skeletonStyle} />;
}
