import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '../../data/hooks';
import type { Species } from '../../domain/schemas';
import {
  type Action,
  ErrorState,
  Header,
  type IconComponent,
  LoadingState,
  MessageState,
  Screen,
  ScrollContent,
  SpotIllustration,
  type Tone,
} from '../../ui';
import { CurrentPetContext, useCurrentPet } from './contexts';

interface EmptyStateProps {
  tone: Tone;
  icon: IconComponent;
  title: string;
  message: string;
  action?: Action & { icon?: IconComponent };
}

/** An empty state, illustrated with the current pet's species. */
export function EmptyState({ tone, icon, action, ...props }: EmptyStateProps): ReactElement {
  const { species } = useCurrentPet();
  return (
    <MessageState
      illustration={<SpotIllustration species={species} tone={tone} icon={icon} />}
      action={action && { icon: Plus, ...action }}
      {...props}
    />
  );
}

interface LoadErrorStateProps {
  /** Defaults to the current pet's. Pass it inside a `Sheet`, which renders outside `CurrentPetContext`. */
  species?: Species;
  onRetry(): void;
}

export function LoadErrorState({ species, onRetry }: LoadErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const currentPet = use(CurrentPetContext);
  return (
    <ErrorState
      species={species ?? currentPet?.species}
      icon={RefreshCw}
      title={t('common.errors.loadTitle')}
      message={t('common.errors.dataIsSafe')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

interface QueryFallbackProps extends Pick<LoadErrorStateProps, 'species'> {
  queries: QueryState<unknown>[];
  /** Heights of the loading placeholder's blocks. */
  heights: number[];
}

/** The error or loading state of `queries`, for content that already scrolls, such as a `Sheet`'s. */
export function InlineQueryFallback({ queries, heights, species }: QueryFallbackProps): ReactElement {
  const failedQueries = queries.filter((query) => query.isError);
  if (failedQueries.length === 0) return <LoadingState heights={heights} />;
  return <LoadErrorState species={species} onRetry={() => failedQueries.forEach((query) => query.retry())} />;
}

/** The scrolling error or loading state of a screen whose `queries` do not all have data. */
export function QueryFallback(props: QueryFallbackProps): ReactElement {
  return (
    <ScrollContent>
      <InlineQueryFallback {...props} />
    </ScrollContent>
  );
}

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header />}>
      <ErrorState
        species={use(CurrentPetContext)?.species}
        icon={Search}
        tone="map"
        title={t('common.errors.notFoundTitle')}
        message={t('common.errors.notFoundMessage')}
        action={{ label: t('common.errors.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
