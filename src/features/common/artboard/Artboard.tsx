import { useFonts } from 'expo-font';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { View, type ViewInstance } from 'react-native';

import { createRequiredContext } from '../../../platform/createRequiredContext';
import { FONT_ASSETS, ThemeProvider } from '../../../ui';
import { ARTBOARD_HEIGHT, ARTBOARD_WIDTH, ArtScaleContext } from './primitives';

const LOAD_TIMEOUT_MS = 20_000;

export type LoadStatus = 'loading' | 'loaded' | 'failed';

const [PhotoStatusContext, useReportPhotoStatus] =
  createRequiredContext<(photoId: string, status: LoadStatus) => void>('PhotoStatusContext');

export { useReportPhotoStatus };

interface ArtboardProps {
  /** In points. */
  width: number;
  ref?: Ref<ViewInstance>;
  /** Called when the fonts and every `ArtPhoto` have loaded, or when one fails or times out. */
  onSettled?(status: 'loaded' | 'failed'): void;
  children: ReactNode;
}

/** A shareable image. It looks the same whatever the device's theme and text size. */
export function Artboard({ width, ref, onSettled, children }: ArtboardProps): ReactElement {
  const scale = width / ARTBOARD_WIDTH;
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // Null until the first commit, by which time every photo has reported that it is loading.
  const [photoStatuses, setPhotoStatuses] = useState<Record<string, LoadStatus> | null>(null);
  const reportPhotoStatus = useCallback(
    (photoId: string, status: LoadStatus) =>
      setPhotoStatuses((statuses) => ({ ...statuses, [photoId]: status })),
    [],
  );
  useEffect(() => {
    const timer = setTimeout(() => reportPhotoStatus('layout', 'loaded'));
    return () => clearTimeout(timer);
  }, [reportPhotoStatus]);

  const statuses = Object.values(photoStatuses ?? { layout: 'loading' });
  const hasFailed = fontError !== null || statuses.includes('failed');
  const isLoading = !hasFailed && (!areFontsLoaded || statuses.includes('loading'));
  const reportSettled = useEffectEvent((status: 'loaded' | 'failed') => onSettled?.(status));

  useEffect(() => {
    if (!isLoading) return reportSettled(hasFailed ? 'failed' : 'loaded');
    const timer = setTimeout(() => reportSettled('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading, hasFailed]);

  return (
    <View
      ref={ref}
      collapsable={false}
      style={{ width, height: ARTBOARD_HEIGHT * scale, overflow: 'hidden' }}
    >
      <ThemeProvider colorScheme="light" fontScale={1}>
        <ArtScaleContext value={scale}>
          <PhotoStatusContext value={reportPhotoStatus}>{children}</PhotoStatusContext>
        </ArtScaleContext>
      </ThemeProvider>
    </View>
  );
}
