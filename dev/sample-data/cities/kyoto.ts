import type { SampleCity } from '../sample-types';

export const kyoto: SampleCity = {
  city: 'Kyoto',
  country: 'JP',
  tips: [
    {
      author: 'yui',
      placeName: 'Asagiri ridge',
      title: 'The ridge walk above the temples',
      category: 'activity',
      budgetBand: 1,
      pin: [35.0196, 135.8116],
      pictures: [['mountain', 'dawn']],
      body: 'Forty minutes up through cedars, and the whole valley is yours. Start at half past six and you will be back down as the first coaches arrive.',
    },
    {
      author: 'caio',
      placeName: 'Menya Kogarashi',
      title: 'Eight seats and one broth',
      category: 'food',
      budgetBand: 1,
      pin: [35.0441, 135.7872],
      body: 'Buy a ticket from the machine: top left button, extra egg. 京都で一番好きなラーメン屋です。 They close when the pot is empty, usually by two.',
    },
    {
      author: 'priya',
      placeName: 'Ryokan Shirasagi',
      category: 'stay',
      budgetBand: 4,
      pin: [35.0131, 135.6776],
      pictures: [['lake', 'dawn'], ['noodles']],
      body: 'Book one night, not three, and arrive at three sharp to get all of it: cedar bath, nine courses in your room, a heron in the river at breakfast.',
    },
    {
      author: 'yui',
      placeName: 'Koke-an garden',
      category: 'sight',
      budgetBand: 2,
      pin: [35.0262, 135.6689],
      pictures: [['fields', 'morning']],
      body: 'Go when it rains. The moss turns a green that photographs can’t manage, and everyone else stays in town. Tea on the veranda is included, though nobody tells you.',
    },
    {
      author: 'tom',
      placeName: 'Kissa Tsubame',
      title: 'Breakfast in 1962',
      category: 'food',
      budgetBand: 1,
      pin: [35.0087, 135.7669],
      pictures: [['cafe', 'dawn']],
      body: 'Velvet seats, siphon coffee and toast as thick as a dictionary. The morning set ends at eleven. The owner will correct the way you hold your cup.',
    },
    {
      author: 'freja',
      placeName: 'Yanagi-yu',
      title: 'A proper neighbourhood bath',
      category: 'activity',
      budgetBand: 1,
      pin: [35.0368, 135.7446],
      body: 'Tattoos are fine here. Wash first, bring a small towel, and beware the pool in the corner: it is electric. Cold coffee milk afterwards is the law.',
    },
    {
      author: 'yui',
      placeName: 'Kamiya Hasumi',
      category: 'shopping',
      budgetBand: 2,
      pin: [35.0122, 135.7671],
      body: 'Handmade paper, sold by the sheet from wide wooden drawers. The offcut bundles make the best light, flat present I know.',
    },
    {
      author: 'diego',
      placeName: 'Bar Hotaru',
      category: 'drink',
      budgetBand: 3,
      pin: [35.0056, 135.7709],
      pictures: [['terrace', 'sunset']],
      body: 'Second floor, unmarked door, no menu. Name a fruit and he builds a drink around it while carving the ice by hand. There is a seat charge, and it is fair.',
    },
  ],
  guides: [
    {
      author: 'yui',
      title: 'A slow week in Kyoto',
      budgetBand: 3,
      cover: ['mountain', 'morning'],
      body: 'One place each morning and nothing after lunch. You will see less than your friends did and remember more.',
      sections: [
        {
          heading: 'Use your jet lag',
          body: 'You are awake at five anyway. Shrines have no gates, and neither do the hills.',
          tip: 'Asagiri ridge',
        },
        {
          heading: 'Save a garden for the rain',
          body: 'Keep one day unplanned and spend it when the forecast turns.',
          tip: 'Koke-an garden',
          pictures: [['lake', 'morning']],
        },
        {
          heading: 'Follow the river north',
          body: 'Rent a bicycle and ride until the city runs out. Kites will steal your lunch, so eat under a tree.',
          pictures: [['fields', 'noon']],
        },
        {
          heading: 'Shop on the last day',
          body: 'The old street north of the arcade has paper, tea and brushes within five minutes’ walk.',
          tip: 'Kamiya Hasumi',
        },
      ],
    },
  ],
  asks: [
    {
      author: 'freja',
      body: 'Two vegetarians, one week. Where can we eat well without fish stock hiding in everything?',
      budgetBand: 2,
      categories: ['food'],
      dates: [85, 92],
      answers: [
        {
          author: 'yui',
          tips: [
            [
              'Shōjin Mokuren',
              'Temple cooking, so there is no fish at all. Book lunch: it is half the price of dinner.',
            ],
            ['Tofu-ya Mizuoto', 'Ask for the kelp broth.'],
          ],
        },
        {
          guestName: 'Anders',
          tips: [['Shojin Mokuren', 'Twelve little bowls and a garden. Best meal of our trip.']],
        },
        {
          author: 'priya',
          body: 'Carry a card in Japanese that mentions dashi. It worked everywhere for me.',
          tips: [['Shōjin Mokuren', 'The sesame tofu!']],
        },
      ],
    },
  ],
};
