import type { ErrorBoundaryProps } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, Screen } from '../../ui';
import { AppearanceProvider } from './AppearanceProvider';
import { useSplashUntilFontsLoad } from './useSplashUntilFontsLoad';

const FAILURE_TEXTS = {
  open: { title: 'common.errors.openTitle', message: 'common.errors.openMessage' },
  newerDatabase: { title: 'common.errors.openTitle', message: 'common.errors.newerDatabase' },
  crash: { title: 'common.errors.crashTitle', message: 'common.errors.dataIsSafe' },
} as const;

interface FailureScreenProps {
  failure: keyof typeof FAILURE_TEXTS;
  onRetry(): void;
}

function FailureMessage({ failure, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const { title, message } = FAILURE_TEXTS[failure];
  return (
    <Screen>
      <ErrorState
        icon={ShieldCheck}
        title={t(title)}
        message={t(message)}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </Screen>
  );
}

/** Replaces the whole app, so it depends on no stored data. */
export function FailureScreen(props: FailureScreenProps): ReactElement | null {
  const isReady = useSplashUntilFontsLoad();
  if (!isReady) return null;
  return (
    <AppearanceProvider>
      <FailureMessage {...props} />
    </AppearanceProvider>
  );
}

export function RootErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <FailureScreen failure="crash" onRetry={retry} />;
}
