import type { SampleCity } from '../sample-types';

export const oaxaca: SampleCity = {
  city: 'Oaxaca',
  country: 'MX',
  tips: [
    {
      author: 'diego',
      placeName: 'Comal de Doña Chela',
      title: 'Memelas at seven in the morning',
      category: 'food',
      budgetBand: 1,
      pin: [17.0578, -96.7341],
      pictures: [['tortillas']],
      body: 'Deep in the big market, past the baskets. Follow the smoke. Get two with beans and fresh cheese, and respect the dark salsa.',
    },
    {
      author: 'diego',
      placeName: 'Palenque Los Tres Vientos',
      category: 'drink',
      budgetBand: 2,
      pin: [16.8652, -96.3828],
      pictures: [['fields', 'golden']],
      body: 'A family distillery where the mill is still pulled by a horse named Lunes. Tasting is free, so buy a bottle, and go by shared taxi because nobody should drive back.',
    },
    {
      author: 'tom',
      placeName: 'Tlayudas El Farolito',
      category: 'food',
      budgetBand: 1,
      pin: [17.0611, -96.7189],
      body: 'Opens at nine at night. A tortilla the size of a steering wheel, folded over the coals. One between two. I learnt this the hard way.',
    },
    {
      author: 'priya',
      placeName: 'Casa Jacaranda',
      category: 'stay',
      budgetBand: 3,
      pin: [17.0672, -96.7148],
      pictures: [['paintedTown', 'golden']],
      body: 'Six rooms round a courtyard in Jalatlaco, with hot chocolate whisked at your table. Take a room at the back: there is a brass band in the street most nights.',
    },
    {
      author: 'diego',
      placeName: 'Taller Tinta Negra',
      title: 'Pull your own print',
      category: 'shopping',
      budgetBand: 2,
      pin: [17.0668, -96.7253],
      body: 'Friends of mine, so I am biased. On Saturdays they let you ink a block and work the press. Posters cost about the same as lunch.',
    },
    {
      author: 'giulia',
      placeName: 'The north platform',
      title: 'Have the ruins to yourself',
      category: 'sight',
      budgetBand: 1,
      pin: [17.0455, -96.7676],
      pictures: [['mountain', 'golden']],
      body: 'Be at the gate when it opens and walk anticlockwise, against the tours. There is no shade at all. The carved stones outside are copies: the originals are in the little museum.',
    },
    {
      author: 'caio',
      placeName: 'Azotea Cenzontle',
      category: 'drink',
      budgetBand: 2,
      pin: [17.0651, -96.7229],
      pictures: [['terrace', 'noon']],
      body: 'A roof with four tables and a record player, level with the church towers. Go for the hour when the stone turns from green to gold.',
    },
    {
      author: 'sigrid',
      placeName: 'Sendero de las Nubes',
      title: 'Cloud forest, two hours away',
      category: 'activity',
      budgetBand: 2,
      pin: [17.1729, -96.4258],
      body: 'The mountain villages run their own trails and cabins. It is three thousand metres up, and even I was cold at night. Trout for lunch.',
    },
  ],
  guides: [
    {
      author: 'diego',
      title: 'Oaxaca, one market at a time',
      budgetBand: 1,
      cover: ['paintedTown', 'dawn'],
      body: 'Every town in the valley has its day. Bring small notes and an empty bag, and ask before you photograph anyone.',
      sections: [
        {
          heading: 'Saturday: the big one',
          body: 'Eat first, then get lost. Everyone does, including me.',
          tip: 'Comal de Doña Chela',
        },
        {
          heading: 'Sunday: east along the valley',
          body: 'Barbecued goat at long shared tables, then rugs, then mezcal. The order matters.',
          tip: 'Palenque Los Tres Vientos',
          pictures: [['fields', 'sunset']],
        },
        {
          heading: 'Thursday: the small one',
          body: 'Turkeys, walnuts and almost no visitors. Try the burnt-milk ice in the square.',
          pictures: [['cafe', 'golden']],
        },
      ],
    },
  ],
  asks: [
    {
      author: 'mina',
      body: 'Four days in Oaxaca with my dad. Where do we eat?',
      budgetBand: 2,
      categories: ['food', 'drink'],
      dates: [33, 37],
      answers: [
        {
          author: 'diego',
          tips: [
            ['Comal de Doña Chela', 'For breakfast. She will find him a chair with a back.'],
            ['Fonda Siete Moles', 'Order the tasting tray, then a plate of his favourite.'],
          ],
        },
        {
          author: 'tom',
          tips: [
            ['Comal de Dona Chela', 'I went three days running.'],
            ['Tlayudas El Farolito', 'If he stays up late.'],
          ],
        },
        {
          guestName: 'Aunt Selin',
          tips: [['Fonda Siete Moles', 'Quiet enough to talk, and no stairs.']],
        },
        { guestName: 'Rafa', tips: [['Nieves La Soledad', 'Prickly pear sorbet in the shade.']] },
      ],
    },
  ],
};
