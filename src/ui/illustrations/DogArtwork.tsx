import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Mirrored } from './Mirrored';

export function DogArtwork(): ReactElement {
  return (
    <G>
      <Path d="M46 210c0-44 22-64 54-64s54 20 54 64z" fill="#E2924A" />
      <Path d="M74 210c0-30 8-50 26-50s26 20 26 50z" fill="#FFF6E8" />
      <Path d="M62 150q38 22 76 0l-4 14-34 30-34-30z" fill="#C8452F" />
      <Mirrored>
        <Path d="M44 78C36 52 38 30 48 18c16 4 32 18 42 36z" fill="#D9843A" />
        <Path d="M52 64c-4-14-3-26 1-33 9 4 17 12 23 22z" fill="#FBD9BC" />
      </Mirrored>
      <Path d="M100 42c38 0 66 30 66 66 0 34-30 54-66 54s-66-20-66-54c0-36 28-66 66-66z" fill="#EDA257" />
      <Path
        d="M100 84c8 0 10 18 22 22 14 4 32-2 42 14-6 28-34 42-64 42s-58-14-64-42c10-16 28-10 42-14 12-4 14-22 22-22z"
        fill="#FFF6E8"
      />
      <Mirrored>
        <Ellipse cx="76" cy="78" rx="7" ry="4.5" fill="#FFF6E8" />
        <Circle cx="73" cy="95" r="6.5" fill="#33241C" />
        <Circle cx="75" cy="92.5" r="2" fill="#fff" />
        <Ellipse cx="56" cy="122" rx="9" ry="5.5" fill="#F9C9B0" />
      </Mirrored>
      <Path d="M91 130h18v8a9 9 0 0 1-18 0z" fill="#EE8080" />
      <Path
        d="M100 116v7m-18 2q9 10 18-2 9 12 18 2"
        fill="none"
        stroke="#33241C"
        strokeWidth="3"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M90 109q10-6 20 0 0 8-10 10-10-2-10-10z" fill="#33241C" />
    </G>
  );
}
