const profiles = {
  sam: {
    displayName: 'Sam Lee',
    handle: 'samlee',
    homeCity: 'Copenhagen',
    bio: 'Plans trips around lunch. Always the one with the list.',
  },
  ines: {
    displayName: 'Inês Rocha',
    handle: 'sunsetines',
    homeCity: 'Lisbon',
    bio: 'Will cross a city for a good view. Ask me about ferries.',
  },
  tom: {
    displayName: 'Tom Okafor',
    handle: 'tomeats',
    homeCity: 'London',
    bio: 'Counter seats, cash-only places and second breakfasts.',
  },
  mina: {
    displayName: 'Mina Kaya',
    handle: 'minakaya',
    homeCity: 'Istanbul',
    bio: 'Travels with her dad, who walks slowly and orders well.',
  },
  yui: {
    displayName: 'Yui Sato',
    handle: 'yuiwalks',
    homeCity: 'Kyoto',
    bio: 'Gardener. Up before the crowds, in the bath by five.',
  },
  diego: {
    displayName: 'Diego Cruz',
    handle: 'diegocruz',
    homeCity: 'Oaxaca',
    bio: 'Printmaker. I know which market is on which day.',
  },
  giulia: {
    displayName: 'Giulia Ferraro',
    handle: 'giuliaf',
    homeCity: 'Naples',
    bio: 'Archaeologist by day. Strong opinions about crust.',
  },
  freja: {
    displayName: 'Freja Holm',
    handle: 'frejabikes',
    homeCity: 'Copenhagen',
    bio: 'Swims all year, cycles everywhere, rates cardamom buns.',
  },
  karim: {
    displayName: 'Karim Bennani',
    handle: 'karimb',
    homeCity: 'Marrakesh',
    bio: 'Restores old houses. Happiest on a roof.',
  },
  sigrid: {
    displayName: 'Sigrid Moen',
    handle: 'sigridnorth',
    homeCity: 'Tromsø',
    bio: 'Reads cloud maps for fun. Wool first, then everything else.',
  },
  caio: {
    displayName: 'Caio Nakamura',
    handle: 'caionaka',
    homeCity: 'São Paulo',
    bio: 'Records, concrete and very late dinners.',
  },
  priya: {
    displayName: 'Priya Nair',
    handle: 'priyastays',
    homeCity: 'Mumbai',
    bio: 'One splurge per trip, and it is usually the bed.',
  },
};

export type TravellerKey = keyof typeof profiles;

interface SampleTraveller {
  key: TravellerKey;
  email: string;
  displayName: string;
  handle: string;
  homeCity: string;
  bio: string;
}

/** The first one is the main sample account, which owns the sample trips. */
export const sampleTravellers: SampleTraveller[] = Object.entries(profiles).map(
  ([key, profile]) => ({
    key: key as TravellerKey,
    email: `${key}@example.test`,
    ...profile,
  }),
);

export const sampleFollowees: Record<TravellerKey, TravellerKey[]> = {
  sam: ['ines', 'tom', 'yui', 'giulia', 'mina'],
  ines: ['sam', 'tom', 'karim', 'caio', 'giulia'],
  tom: ['sam', 'ines', 'diego', 'giulia', 'yui', 'caio'],
  mina: ['sam', 'ines', 'diego', 'priya'],
  yui: ['ines', 'freja', 'sigrid'],
  diego: ['tom', 'caio', 'ines'],
  giulia: ['ines', 'tom', 'karim'],
  freja: ['sam', 'sigrid', 'yui', 'ines'],
  karim: ['ines', 'priya', 'giulia'],
  sigrid: ['freja', 'yui'],
  caio: ['diego', 'yui', 'tom', 'ines'],
  priya: ['karim', 'yui', 'ines', 'sigrid'],
};
