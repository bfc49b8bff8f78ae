import {
  Fragment,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { createRequiredContext } from '../../platform/createRequiredContext';
import { usePlatform } from '../../platform/PlatformContext';

type SetLayer = (id: string, content: ReactNode) => void;

const [OverlayContext, useSetLayer] = createRequiredContext<SetLayer>('OverlayContext');

/**
 * Draws overlays above the navigator. React Native's `Modal` is not used: iOS drops a picker, a share sheet or a
 * second modal that is presented while one is closing.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const setLayer = useCallback<SetLayer>((id, content) => {
    setLayers((previousLayers) => {
      const nextLayers = new Map(previousLayers);
      if (content === null) nextLayers.delete(id);
      else nextLayers.set(id, content);
      return nextLayers;
    });
  }, []);

  return (
    <OverlayContext value={setLayer}>
      <View collapsable={false} aria-hidden={layers.size > 0} style={{ flex: 1 }}>
        {children}
      </View>
      {[...layers].map(([id, content]) => (
        <Fragment key={id}>{content}</Fragment>
      ))}
    </OverlayContext>
  );
}

interface OverlayProps {
  /** Accessibility label of the dialog. */
  label: string;
  onClose(): void;
  /** Rendered at the root, so they see the root's contexts and not the screen's. */
  children: ReactNode;
}

/** Covers the screen while it is mounted. The Android back button closes it. */
export function Overlay({ label, onClose, children }: OverlayProps): null {
  const id = useId();
  const setLayer = useSetLayer();
  const { device } = usePlatform();

  useLayoutEffect(() => {
    setLayer(
      id,
      <View role="dialog" aria-modal aria-label={label} style={StyleSheet.absoluteFill}>
        {children}
      </View>,
    );
  }, [setLayer, id, label, children]);
  useLayoutEffect(() => () => setLayer(id, null), [setLayer, id]);
  useEffect(() => device.interceptBackButton(onClose), [device, onClose]);
  useEffect(() => Keyboard.dismiss(), []);
  return null;
}
