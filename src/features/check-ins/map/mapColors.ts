export interface MapColors {
  land: string;
  water: string;
  coast: string;
  park: string;
  sand: string;
  building: string;
  minorRoad: string;
  majorRoad: string;
  label: string;
}

export const MAP_COLORS: Record<'light' | 'dark', MapColors> = {
  light: {
    land: '#F3EEDF',
    water: '#C8E0E8',
    coast: '#B2CFDA',
    park: '#DAE7C8',
    sand: '#F8E7BD',
    building: '#E8E1CF',
    minorRoad: '#FDFBF5',
    majorRoad: '#E9D7AE',
    label: '#55574E',
  },
  dark: {
    land: '#303A34',
    water: '#13232F',
    coast: '#3D535D',
    park: '#2C4634',
    sand: '#46412A',
    building: '#39443E',
    minorRoad: '#46514B',
    majorRoad: '#5E6252',
    label: '#C6CBC2',
  },
};
