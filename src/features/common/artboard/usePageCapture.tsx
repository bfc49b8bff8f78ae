import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { usePlatform } from '../../../platform/PlatformContext';
import { Artboard } from './Artboard';

const EXPORT_PIXEL_WIDTH = 1080;
/** A loaded image is drawn in a later frame than its load event. */
const DRAW_DELAY_MS = 50;

interface StagedPage {
  key: number;
  content: ReactElement;
  onSettled(status: 'loaded' | 'failed'): void;
}

interface PageCapture {
  /** Render this before the screen, which hides it. */
  stage: ReactElement | null;
  /** Lays `content` out at the export size and returns the path of its PNG, or null when it does not load. */
  capturePage(content: ReactElement): Promise<string | null>;
}

/** Captures one page at a time, so that only one page's photos are in memory. */
export function usePageCapture(): PageCapture {
  const { viewCapture } = usePlatform();
  const artboard = useRef<ViewInstance>(null);
  const captureCount = useRef(0);
  const [page, setPage] = useState<StagedPage | null>(null);

  async function capturePage(content: ReactElement): Promise<string | null> {
    const key = (captureCount.current += 1);
    try {
      const status = await new Promise((onSettled) => setPage({ key, content, onSettled }));
      if (status === 'failed') return null;
      await new Promise((resolve) => setTimeout(resolve, DRAW_DELAY_MS));
      return await viewCapture.captureView(artboard);
    } finally {
      setPage((stagedPage) => (stagedPage?.key === key ? null : stagedPage));
    }
  }

  const stage = page && (
    <View aria-hidden style={[StyleSheet.absoluteFill, { overflow: 'hidden', pointerEvents: 'none' }]}>
      <Artboard
        key={page.key}
        ref={artboard}
        width={EXPORT_PIXEL_WIDTH / viewCapture.getPixelRatio()}
        onSettled={page.onSettled}
      >
        {page.content}
      </Artboard>
    </View>
  );
  return { stage, capturePage };
}
