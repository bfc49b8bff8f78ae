import { fireEvent, render, screen } from '@testing-library/react-native';

import { createComponentProbe } from './componentProbe';

export async function mountProbe(Component) {
  const { rerender } = await render(<></>);
  return createComponentProbe(Component, rerender);
}

/** The part of a `MarkerSubject` that is the same for every map under React Native Testing Library. */
export const markerControls = {
  listLabels: async (role) =>
    screen.queryAllByRole(role).map(({ props }) => props['aria-label'] ?? props.accessibilityLabel),
  pressMarker: (label) => fireEvent.press(screen.getByLabelText(label)),
};
