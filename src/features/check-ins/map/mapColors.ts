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
    land: '#242B27',
    water: '#12202B',
    coast: '#31444E',
    park: '#233729',
    sand: '#37331F',
    building: '#2D3530',
    minorRoad: '#39423D',
    majorRoad: '#4E5245',
    label: '#B9BFB6',
  },
};
