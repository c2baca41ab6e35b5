import type { SampleCity } from '../sample-types';

export const marrakesh: SampleCity = {
  city: 'Marrakesh',
  country: 'MA',
  tips: [
    {
      author: 'karim',
      placeName: 'Terrasse des Cigognes Bleues',
      title: 'Mint tea with the storks',
      category: 'drink',
      budgetBand: 1,
      pin: [31.6191, -7.9853],
      pictures: [['terrace', 'golden']],
      body: 'Four flights up, level with the nests on the palace wall. Be there for the sunset call to prayer, when it starts in one tower and rolls across the city.',
    },
    {
      author: 'priya',
      placeName: 'Camp Nejma',
      title: 'One night in the stone desert',
      category: 'stay',
      budgetBand: 4,
      pin: [31.4462, -8.1887],
      pictures: [
        ['desert', 'sunset'],
        ['desert', 'dawn'],
      ],
      body: 'Under an hour from town, so you skip the two-day drive to the dunes. Real beds, a stove in the tent, and snow on the mountains at sunrise.',
    },
    {
      author: 'karim',
      placeName: 'Chez Ba Driss',
      category: 'food',
      budgetBand: 1,
      pin: [31.6268, -7.9879],
      body: 'Lamb, cumin and preserved lemon, left overnight in the ashes of the bathhouse next door. Ready at noon, gone by two. Bread is the cutlery.',
    },
    {
      author: 'mina',
      placeName: 'Hammam Lalla Zahra',
      category: 'activity',
      budgetBand: 2,
      pin: [31.6312, -7.9921],
      body: 'Halfway between a public bath and a spa. You will be scrubbed like a potato and come out new. Bring dry underwear and plan nothing after.',
    },
    {
      author: 'ines',
      placeName: 'Jardin des Norias',
      category: 'sight',
      budgetBand: 1,
      pin: [31.6089, -7.9802],
      pictures: [['island', 'morning']],
      body: 'While everyone queues for the blue garden, this one has palms, water wheels and three gardeners. Orange blossom in March is reason enough to come.',
    },
    {
      author: 'karim',
      placeName: 'Coopérative Tiwizi',
      title: 'Rugs with the price written on',
      category: 'shopping',
      budgetBand: 3,
      pin: [31.6334, -7.9868],
      pictures: [['desert', 'golden']],
      body: 'Each label names the weaver and her share. No haggling, no theatre. They fold a rug smaller than you would believe and sew it into a bag.',
    },
    {
      author: 'giulia',
      placeName: 'Dar Yasmina Sghira',
      category: 'stay',
      budgetBand: 2,
      pin: [31.6351, -7.9947],
      body: 'Five rooms, a fountain and a tortoise. Let them meet you at the gate the first time, because your map will give up two turns early.',
    },
  ],
  guides: [
    {
      author: 'karim',
      title: 'Marrakesh behind the doors',
      budgetBand: 2,
      cover: ['desert', 'noon'],
      body: 'The streets are loud on purpose. Everything beautiful faces inward, so the trick is knowing which doors are open.',
      sections: [
        {
          heading: 'Before ten',
          body: 'The lanes are empty and the light comes through the slats in stripes. Walk now and shop later.',
        },
        {
          heading: 'Noon',
          body: 'Eat what the craftsmen eat, when they eat it.',
          tip: 'Chez Ba Driss',
          pictures: [['pastries']],
        },
        {
          heading: 'The hot hours',
          body: 'Find a courtyard and stay in it. If you must do something, look at rugs sitting down.',
          tip: 'Coopérative Tiwizi',
        },
        {
          heading: 'Dusk',
          body: 'Go up. Every house has a roof, and this is what it is for.',
          tip: 'Terrasse des Cigognes Bleues',
          pictures: [['desert', 'morning']],
        },
      ],
    },
  ],
  asks: [
    {
      author: 'tom',
      body: 'Looking for a cooking class that starts at the market and isn’t in a hotel. Does it exist?',
      budgetBand: 2,
      categories: ['food', 'activity'],
      dates: [55, 59],
      answers: [
        {
          author: 'karim',
          tips: [
            [
              'Dar Khadija',
              'My neighbour. Four people at most, and you carry the bread to the oven yourself.',
            ],
          ],
        },
        {
          guestName: 'Hannah',
          tips: [['Dar Khadija', 'I still make her carrot salad every week.']],
        },
      ],
    },
  ],
};
