import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

const PINE_TREE_PATH = 'M0-60l18 30h-9l17 30H3v10h-6V0h-23l17-30h-9z';

function BeachScene(): ReactElement {
  return (
    <G>
      <Rect width="400" height="300" fill="#FDE3C2" />
      <Circle cx="310" cy="120" r="46" fill="#F9B857" />
      <Rect y="140" width="400" height="90" fill="#5FB3BE" />
      <Path d="M0 176q50-12 100 0t100 0 100 0 100 0v60H0z" fill="#83CACD" />
      <Path d="M0 222q120-34 230-6t170-6v90H0z" fill="#FFF6E8" />
      <Path d="M0 236q120-34 230-6t170-6v76H0z" fill="#F3D5A0" />
      <Path
        d="M52 70q10-10 20 0 10-10 20 0M104 44q7-7 14 0 7-7 14 0"
        fill="none"
        stroke="#B9825A"
        strokeWidth="3"
        strokeLinecap="round"
      />
    </G>
  );
}

function MountainScene(): ReactElement {
  return (
    <G>
      <Rect width="400" height="300" fill="#D7E8EE" />
      <Circle cx="80" cy="70" r="28" fill="#FFF6E8" />
      <Path d="M120 240L270 50l160 190z" fill="#7C9CB3" />
      <Path d="M270 50l44 52-26-8-18 18-14-20-24 6z" fill="#fff" />
      <Path d="M-40 250l130-140 140 140z" fill="#9DB7C6" />
      <Path d="M0 230q120-40 230-4t170-16v90H0z" fill="#6FA583" />
      <Path transform="translate(40 250) scale(1.1)" d={PINE_TREE_PATH} fill="#2F6F5B" />
      <Path transform="translate(82 262) scale(0.8)" d={PINE_TREE_PATH} fill="#2F6F5B" />
      <Path transform="translate(362 250) scale(1.2)" d={PINE_TREE_PATH} fill="#2F6F5B" />
    </G>
  );
}

function ParkScene(): ReactElement {
  return (
    <G>
      <Rect width="400" height="300" fill="#E7F1DC" />
      <Circle cx="330" cy="60" r="30" fill="#F9D77E" />
      <Path d="M0 190q110-56 220-6t180-14v130H0z" fill="#B4D59A" />
      <Path d="M0 240q150-50 400 0v60H0z" fill="#8FC283" />
      <Path d="M66 220v-80M346 210v-50" stroke="#8A6242" strokeWidth="9" strokeLinecap="round" />
      <Circle cx="66" cy="116" r="46" fill="#5C9E6E" />
      <Circle cx="346" cy="144" r="30" fill="#EFA84E" />
    </G>
  );
}

function SnowScene(): ReactElement {
  return (
    <G>
      <Rect width="400" height="300" fill="#B9CCE4" />
      <Path d="M0 200q110-46 220-6t180-14v120H0z" fill="#E6EEF8" />
      <Path d="M0 250q180-50 400 0v50H0z" fill="#fff" />
      <Path transform="translate(56 215) scale(1.5)" d={PINE_TREE_PATH} fill="#4D7A80" />
      <Path transform="translate(350 205) scale(1.1)" d={PINE_TREE_PATH} fill="#4D7A80" />
      <Circle cx="30" cy="40" r="4" fill="#fff" />
      <Circle cx="120" cy="70" r="4" fill="#fff" />
      <Circle cx="190" cy="30" r="4" fill="#fff" />
      <Circle cx="270" cy="64" r="4" fill="#fff" />
      <Circle cx="350" cy="36" r="4" fill="#fff" />
      <Circle cx="310" cy="110" r="4" fill="#fff" />
      <Circle cx="150" cy="130" r="4" fill="#fff" />
    </G>
  );
}

/** Backgrounds in a 400 × 300 view box. */
export const SCENES = { beach: BeachScene, mountain: MountainScene, park: ParkScene, snow: SnowScene };
