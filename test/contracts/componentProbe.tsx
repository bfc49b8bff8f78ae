import { type ComponentType, createElement, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MapMarker } from '../../src/platform/map';

const CALLBACK_NAMES = ['onChange', 'onClose', 'onCameraChange', 'onLongPress'] as const;

type CallbackName = (typeof CALLBACK_NAMES)[number] | 'onMarkerPress';
type MarkerFields = Pick<MapMarker, 'id' | 'label' | 'coordinates'> & { isPressable: boolean };

/** Takes and returns only JSON, so that a suite can also drive a component in a browser. */
export interface ComponentProbe {
  /** Renders the component with `changes`. The other props keep their identity. */
  setProps(changes: Record<string, unknown> & { markers?: MarkerFields[] }): Promise<void>;
  /** Returns the argument of each call of a callback prop. `onMarkerPress` receives the marker's id. */
  listCalls(name: CallbackName): Promise<unknown[]>;
}

export function createComponentProbe(
  Component: ComponentType,
  renderElement: (element: ReactElement) => unknown,
): ComponentProbe {
  const calls: { name: CallbackName; value: unknown }[] = [];
  const props: Record<string, unknown> = Object.fromEntries(
    CALLBACK_NAMES.map((name) => [name, (value: unknown) => calls.push({ name, value })]),
  );

  function createMarker({ isPressable, ...fields }: MarkerFields): MapMarker {
    return {
      ...fields,
      content: <View style={{ width: 44, height: 44 }} />,
      onPress: isPressable ? () => calls.push({ name: 'onMarkerPress', value: fields.id }) : undefined,
    };
  }

  return {
    async setProps({ markers, ...changes }) {
      Object.assign(props, changes, markers && { markers: markers.map(createMarker) });
      await renderElement(createElement(Component, props));
    },
    listCalls: async (name) => calls.filter((call) => call.name === name).map(({ value }) => value),
  };
}
