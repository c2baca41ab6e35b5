import type { SampleCity } from '../sample-types';

export const saoPaulo: SampleCity = {
  city: 'São Paulo',
  country: 'BR',
  tips: [
    {
      author: 'caio',
      placeName: 'Mirante do Edifício Aurora',
      title: 'The city with no edge',
      category: 'sight',
      budgetBand: 1,
      pin: [-23.5462, -46.6441],
      pictures: [
        ['skyline', 'sunset'],
        ['skyline', 'dawn'],
      ],
      body: 'Show ID at the desk and a porter takes you to the roof for fifteen minutes. Towers to the horizon on every side. Weekdays only, and free.',
    },
    {
      author: 'caio',
      placeName: 'Boteco da Dona Célia',
      title: 'Saturday is for feijoada',
      category: 'food',
      budgetBand: 2,
      pin: [-23.5557, -46.6893],
      pictures: [['pastries']],
      body: 'Arrive at one, share a pot between three, and stay put. The musicians at the next table start around four, and by six the street is closed.',
    },
    {
      author: 'diego',
      placeName: 'Discos Subsolo',
      category: 'shopping',
      budgetBand: 2,
      pin: [-23.5449, -46.6402],
      body: 'A basement with sixty thousand records and one man who knows where they all are. Hum something and he will find it.',
    },
    {
      author: 'yui',
      placeName: 'Izakaya Obaachan',
      category: 'food',
      budgetBand: 2,
      pin: [-23.5589, -46.6347],
      pictures: [['cafe', 'golden']],
      body: 'Home cooking that left Japan a hundred years ago and picked up limes on the way. It tasted like my grandmother’s kitchen. Sit at the counter.',
    },
    {
      author: 'ines',
      placeName: 'The elevated highway',
      title: 'Walk the motorway on Sunday',
      category: 'activity',
      pin: [-23.5376, -46.6509],
      pictures: [['skyline', 'morning']],
      body: 'At weekends the cars are banned, and the city turns up with deckchairs. Three kilometres of murals at third-floor height. Coconut water at every ramp.',
    },
    {
      author: 'priya',
      placeName: 'Mesa Cerrado',
      category: 'food',
      budgetBand: 4,
      pin: [-23.5661, -46.6679],
      body: 'Twelve courses, and I recognised about three ingredients. Lunch is the same kitchen at half the price. The ant tastes of lemongrass.',
    },
    {
      author: 'tom',
      placeName: 'Pastel do Seu Kenji',
      category: 'food',
      budgetBand: 1,
      pin: [-23.5479, -46.6652],
      body: 'A blistered pastry the size of a paperback, with sugar-cane juice. Bite a corner off first and let the steam out. Trust me.',
    },
  ],
  guides: [
    {
      author: 'caio',
      title: 'São Paulo for people who like concrete',
      budgetBand: 2,
      cover: ['skyline', 'golden'],
      body: 'Nobody calls it pretty. Give me one day on foot in the centre and you will call it something better.',
      sections: [
        {
          heading: 'Get above it',
          body: 'Start with the size of the problem.',
          tip: 'Mirante do Edifício Aurora',
        },
        {
          heading: 'Cut through the arcades',
          body: 'The blocks from the fifties have streets running through them, with spiral ramps and barbers. Keep your phone in your pocket and look up.',
          pictures: [['skyline', 'noon']],
        },
        {
          heading: 'Sit down for five hours',
          body: 'Lunch here is not a break in the day. It is the rest of the day.',
          tip: 'Boteco da Dona Célia',
        },
      ],
    },
  ],
  asks: [
    {
      author: 'ines',
      body: 'Where can I hear live samba on a weeknight and still be in bed by one?',
      budgetBand: 1,
      categories: ['drink', 'activity'],
      dates: [100, 108],
      answers: [
        {
          author: 'caio',
          tips: [
            [
              'Roda do Beco',
              'Tuesdays at eight, round one table. It ends at eleven because of the neighbours.',
            ],
          ],
        },
        { guestName: 'Tia Lúcia', tips: [['Roda do Beco', 'Go early and eat the cod fritters.']] },
      ],
    },
  ],
};
