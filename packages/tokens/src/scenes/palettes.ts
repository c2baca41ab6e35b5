/** The colours that depend on the time of day. `far`, `middle` and `near` are terrain layers. */
export type Palette = {
  sky: string;
  sun: string;
  cloud: string;
  water: string;
  far: string;
  middle: string;
  near: string;
};

export const palettes = {
  noon: {
    sky: '#BFE0F0',
    sun: '#FFF3C9',
    cloud: '#F2F9FC',
    water: '#5A9CC4',
    far: '#7C9CC0',
    middle: '#4C8A6C',
    near: '#2B5E4C',
  },
  sunset: {
    sky: '#F6B27E',
    sun: '#FFE6A6',
    cloud: '#FACDA2',
    water: '#7C6C9B',
    far: '#A8708A',
    middle: '#5F5484',
    near: '#38365E',
  },
  dawn: {
    sky: '#F7D6CF',
    sun: '#D9573F',
    cloud: '#FDECE6',
    water: '#7FA6BF',
    far: '#5C6E9C',
    middle: '#396B5E',
    near: '#244C44',
  },
  morning: {
    sky: '#D6EDF1',
    sun: '#FFE29A',
    cloud: '#FFFFFF',
    water: '#2E93A8',
    far: '#6FA3B5',
    middle: '#5B9A6B',
    near: '#2F6B52',
  },
  golden: {
    sky: '#FBE3A6',
    sun: '#EE8A4A',
    cloud: '#FEF3D3',
    water: '#3F8C9C',
    far: '#C58B72',
    middle: '#7C8A4E',
    near: '#44603F',
  },
} satisfies Record<string, Palette>;

/** Colours of objects, which are the same at every time of day. */
export const inks = {
  white: '#FFFFFF',
  cream: '#FFF6E0',
  sand: '#F8E3B4',
  yellow: '#F8D784',
  gold: '#F6BE3A',
  ochre: '#D39A5B',
  orange: '#E8A765',
  salmon: '#F2B6A0',
  rose: '#EE8FA0',
  turquoise: '#74C4BE',
  terracotta: '#C8583A',
  wine: '#8E2F3F',
  brown: '#7A4A32',
  powder: '#CFE2EE',
  blue: '#1C5D99',
  navy: '#33506B',
  leaf: '#6FA35E',
  pine: '#2B5E4C',
};
