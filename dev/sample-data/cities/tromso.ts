import type { SampleCity } from '../sample-types';

export const tromso: SampleCity = {
  city: 'Tromsø',
  country: 'NO',
  tips: [
    {
      author: 'sigrid',
      placeName: 'Stjernevannet',
      title: 'Northern lights on a bus ticket',
      category: 'sight',
      budgetBand: 1,
      pin: [69.6601, 18.9362],
      pictures: [['lake', 'sunset']],
      body: 'You don’t always need a tour. If you can see stars from town, ride up to the lake and walk to the far side, away from the lamps. Give it two hours and bring something to sit on.',
    },
    {
      author: 'freja',
      placeName: 'Naustet Badstue',
      category: 'activity',
      budgetBand: 2,
      pin: [69.6478, 18.9612],
      pictures: [['lake', 'noon']],
      body: 'A floating sauna with a ladder into four-degree water. The morning session is cheaper and silent. Wool socks make the ladder bearable.',
    },
    {
      author: 'sigrid',
      placeName: 'Fiskebua på Kaia',
      category: 'food',
      budgetBand: 1,
      pin: [69.6511, 18.9603],
      body: 'Warm fish cakes in a napkin, from the fishmonger’s side window. The only cheap lunch in town. Watch the gulls, because they are watching you.',
    },
    {
      author: 'priya',
      placeName: 'Nordlys Naust',
      title: 'A glass roof over the bed',
      category: 'stay',
      budgetBand: 4,
      pin: [69.6961, 18.6172],
      pictures: [['mountain', 'sunset']],
      body: 'They ring your cabin if the sky turns green, and you watch from under the duvet. Buy groceries on the way: the nearest restaurant is half an hour off.',
    },
    {
      author: 'sigrid',
      placeName: 'Ullkroken',
      category: 'shopping',
      budgetBand: 2,
      pin: [69.6532, 18.9588],
      body: 'Second-hand wool, mended and washed. Buy a sweater when you land and they will buy it back when you leave. Get shoe spikes here too.',
    },
    {
      author: 'yui',
      placeName: 'MS Stillhet',
      title: 'Whales from a quiet boat',
      category: 'activity',
      budgetBand: 3,
      pin: [69.6469, 18.9581],
      pictures: [['coast', 'dawn']],
      body: 'The boat runs on batteries near the animals, so you hear them breathe. November to January only. It is a long day, and the soup is good.',
    },
    {
      author: 'tom',
      placeName: 'Kafé Mørketid',
      category: 'drink',
      budgetBand: 2,
      pin: [69.6494, 18.9549],
      pictures: [['cafe', 'dawn']],
      body: 'Candles at noon, waffles with brown cheese, and free refills. I went in to warm my hands and left three hours later.',
    },
  ],
  guides: [
    {
      author: 'sigrid',
      title: 'Tromsø in the dark season',
      budgetBand: 2,
      cover: ['lake', 'dawn'],
      body: 'The sun stays down for two months, but it isn’t black. It is blue and pink for four hours a day, and we like it.',
      sections: [
        {
          heading: 'Dress like us',
          body: 'Wool next to the skin, and boots a size too big. Cotton is for indoors.',
          tip: 'Ullkroken',
        },
        {
          heading: 'Spend the blue hours outside',
          body: 'From ten until two, be on a hill or by the water. Museums are for the afternoon.',
          pictures: [['mountain', 'dawn']],
        },
        {
          heading: 'Chase clear sky, not forecasts',
          body: 'The lights are there most nights. Clouds are the only problem, so stay four nights and go out on the first clear one.',
          tip: 'Stjernevannet',
        },
      ],
    },
  ],
  asks: [
    {
      author: 'giulia',
      body: 'I have never seen real snow. What do I do in the daytime, if there is a daytime?',
      budgetBand: 3,
      categories: ['activity', 'sight'],
      dates: [26, 30],
      answers: [
        {
          author: 'sigrid',
          body: 'There is a sort of daytime. It is lovely and it is short.',
          tips: [
            ['Snowshoes on Kvaløya', 'If you can walk, you can do it.'],
            ['Naustet Badstue', 'Afterwards.'],
          ],
        },
        {
          author: 'freja',
          tips: [['Naustet Badstue', 'You have to go in the water. I will know if you don’t.']],
        },
      ],
    },
  ],
};
