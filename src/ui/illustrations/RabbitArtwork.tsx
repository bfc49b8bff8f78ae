import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Mirrored } from './Mirrored';

export function RabbitArtwork(): ReactElement {
  return (
    <G>
      <Path d="M54 210c0-40 19-58 46-58s46 18 46 58z" fill="#BFA58C" />
      <Path d="M80 210c0-28 6-46 20-46s20 18 20 46z" fill="#FFF6E8" />
      <Mirrored>
        <Path d="M68 84C52 56 52 20 66 12c18 2 30 36 28 66z" fill="#BFA58C" />
        <Path d="M74 72C65 54 63 34 68 26c9 6 16 26 16 44z" fill="#F4C4C0" />
      </Mirrored>
      <Path d="M100 64c36 0 62 28 62 60 0 28-28 44-62 44s-62-16-62-44c0-32 26-60 62-60z" fill="#D2BBA3" />
      <Ellipse cx="100" cy="141" rx="32" ry="25" fill="#FFF6E8" />
      <Mirrored>
        <Circle cx="73" cy="113" r="6.5" fill="#33241C" />
        <Circle cx="75" cy="110.5" r="2" fill="#fff" />
        <Ellipse cx="56" cy="134" rx="9" ry="5.5" fill="#F4C4C0" />
      </Mirrored>
      <Path d="M94 127h12l-6 7z" fill="#E58A8A" stroke="#E58A8A" strokeWidth="3" strokeLinejoin="round" />
      <Path
        d="M100 135v4m-12 3q7 7 12-3 5 10 12 3"
        fill="none"
        stroke="#33241C"
        strokeWidth="2.5"
        strokeLinecap="round"
      />
    </G>
  );
}
