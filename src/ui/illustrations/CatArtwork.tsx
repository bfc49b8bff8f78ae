import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Mirrored } from './Mirrored';

export function CatArtwork(): ReactElement {
  return (
    <G>
      <Path d="M52 210c0-42 20-60 48-60s48 18 48 60z" fill="#7F8A99" />
      <Path d="M80 210c0-28 6-48 20-48s20 20 20 48z" fill="#F7F4EF" />
      <Path d="M66 156q34 18 68 0v9q-34 18-68 0z" fill="#17594F" />
      <Circle cx="100" cy="178" r="7" fill="#F4B63F" />
      <Mirrored>
        <Path d="M40 90C34 62 38 40 44 28c18 6 34 18 44 32z" fill="#76818F" />
        <Path d="M49 72c-2-12 0-22 2-30 9 4 17 11 22 18z" fill="#F4C4C0" />
      </Mirrored>
      <Path d="M100 52c40 0 68 26 68 60 0 32-30 50-68 50s-68-18-68-50c0-34 28-60 68-60z" fill="#8F9AA8" />
      <Path d="M100 54v20M86 56l3 15M114 56l-3 15" stroke="#6A7583" strokeWidth="5" strokeLinecap="round" />
      <Path d="M100 96c10 16 36 24 36 44 0 14-18 22-36 22s-36-8-36-22c0-20 26-28 36-44z" fill="#F7F4EF" />
      <Mirrored>
        <Ellipse cx="70" cy="105" rx="11" ry="11.5" fill="#F4C95D" />
        <Ellipse cx="71" cy="105" rx="6" ry="9" fill="#26222A" />
        <Circle cx="74" cy="101" r="2.4" fill="#fff" />
        <Path d="M62 128l-36-4m37 12l-33 6" stroke="#F7F4EF" strokeWidth="2" strokeLinecap="round" />
      </Mirrored>
      <Path d="M93 120h14l-7 8z" fill="#E58A8A" stroke="#E58A8A" strokeWidth="3" strokeLinejoin="round" />
      <Path
        d="M100 129v3m-13 3q7 7 13-3 6 10 13 3"
        fill="none"
        stroke="#4A4350"
        strokeWidth="2.5"
        strokeLinecap="round"
      />
    </G>
  );
}
