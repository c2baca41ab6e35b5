import type { SampleCity } from '../sample-types';

export const copenhagen: SampleCity = {
  city: 'Copenhagen',
  country: 'DK',
  tips: [
    {
      author: 'freja',
      placeName: 'Kranbadet',
      title: 'Jump in the harbour',
      category: 'activity',
      budgetBand: 1,
      pin: [55.6689, 12.5776],
      pictures: [['canal', 'morning']],
      body: 'Yes, it is clean, and yes, it is cold. Go at seven with the office crowd, stay in for ten slow breaths, and feel smug until lunch.',
    },
    {
      author: 'sam',
      placeName: 'Bageri Solsort',
      title: 'The cardamom bun to beat',
      category: 'food',
      budgetBand: 2,
      pin: [55.6921, 12.5531],
      pictures: [['cafe', 'sunset']],
      body: 'I have tried nineteen and this is the one: dark, sticky underneath, almost peppery. The second bake lands at half past ten, after the queue has gone.',
    },
    {
      author: 'tom',
      placeName: 'Kælderen hos Ruth',
      category: 'food',
      budgetBand: 3,
      pin: [55.6772, 12.5739],
      body: 'Lunch only, in a cellar, since forever. Herring first, meat second, cheese last. Say yes to the snaps and cancel the museum.',
    },
    {
      author: 'freja',
      placeName: 'Pramhuset',
      category: 'drink',
      budgetBand: 2,
      pin: [55.6731, 12.5936],
      pictures: [['canal', 'sunset']],
      body: 'A wine bar on an old barge. Sit on the quay with your legs over the edge, and they pass the bottle up in a bucket.',
    },
    {
      author: 'yui',
      placeName: 'Ler & Lys',
      category: 'shopping',
      budgetBand: 3,
      pin: [55.6934, 12.5432],
      body: 'Three potters share this shop and work at the back. The grey cups look plain until you hold one. Mine survived the flight to Osaka in a sock.',
    },
    {
      author: 'priya',
      placeName: 'Hotel Pakhus Nord',
      category: 'stay',
      budgetBand: 3,
      pin: [55.6823, 12.5941],
      pictures: [['canal', 'dawn']],
      body: 'An old grain warehouse with beams you will bump into. Bicycles are free, and so is the wine between five and six.',
    },
    {
      author: 'freja',
      placeName: 'The old ramparts',
      title: 'A country walk in the middle of town',
      category: 'sight',
      pin: [55.6712, 12.6021],
      pictures: [['lake', 'golden']],
      body: 'Reeds, herons and home-made houses, ten minutes from parliament. Keep the water on your right and you come out by the food stalls.',
    },
  ],
  guides: [
    {
      author: 'freja',
      title: 'Copenhagen by bike, on a budget',
      budgetBand: 1,
      cover: ['canal', 'noon'],
      body: 'This is an expensive city in which the best things are free. Raise your hand before you stop, and never ride on the pavement.',
      sections: [
        {
          heading: 'Swim first',
          body: 'The harbour baths cost nothing and come with lifeguards in summer.',
          tip: 'Kranbadet',
        },
        {
          heading: 'Ride the harbour ring',
          body: 'Thirteen flat kilometres, with bridges built only for bicycles. Follow the small blue signs.',
          pictures: [['canal', 'golden']],
        },
        {
          heading: 'Picnic on the ramparts',
          body: 'Rye bread, cheese and strawberries from any supermarket. Bottles go beside the bin, for whoever collects the deposit.',
          tip: 'The old ramparts',
        },
      ],
    },
  ],
  asks: [
    {
      author: 'caio',
      body: 'Three rainy days and I like jazz, chairs and bakeries. What would a local do?',
      budgetBand: 2,
      categories: ['drink', 'shopping', 'food'],
      dates: [20, 23],
      answers: [
        {
          author: 'freja',
          tips: [
            ['Kælderjazz', 'Free on Sunday afternoons. Stand by the piano.'],
            ['Bageri Solsort', 'Sam will tell you the same.'],
          ],
        },
      ],
    },
    {
      author: 'diego',
      body: 'Coming for a print fair. Which neighbourhood is good to stay in if I don’t ride a bike?',
      budgetBand: 1,
      categories: ['stay'],
      dates: [48, 52],
      answers: [],
    },
  ],
};
