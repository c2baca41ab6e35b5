import type { SampleCity } from '../sample-types';

export const lisbon: SampleCity = {
  city: 'Lisbon',
  country: 'PT',
  tips: [
    {
      author: 'ines',
      placeName: 'Senhora do Monte',
      title: 'Senhora do Monte at sunset',
      category: 'sight',
      budgetBand: 1,
      pin: [38.7191, -9.1327],
      pictures: [
        ['hillTown', 'sunset'],
        ['hillTown', 'dawn'],
        ['terrace', 'golden'],
      ],
      body: 'The highest viewpoint in town, and half as busy as the one below it. Come forty minutes before sunset, take the wall under the pines, and walk down through Graça for dinner.',
    },
    {
      author: 'tom',
      placeName: 'The counter at Rua Verde',
      category: 'food',
      budgetBand: 1,
      pin: [38.7152, -9.1358],
      body: 'Go before one, sit at the counter and order whatever is chalked up. Cash only.',
    },
    {
      author: 'ines',
      placeName: 'Praia do Cais Velho',
      title: 'Ferry to the quiet beach',
      category: 'activity',
      budgetBand: 1,
      pin: [38.6679, -9.2508],
      pictures: [['coast', 'noon']],
      body: 'Take the little ferry from Belém, turn right and walk until the houses stop. There is one café and no shade, so bring a hat. Check the last boat before you order the second jug.',
    },
    {
      author: 'giulia',
      placeName: 'Forno da Torre',
      title: 'The other custard tart in Belém',
      category: 'food',
      budgetBand: 1,
      pin: [38.6981, -9.2002],
      pictures: [['cafe', 'morning']],
      body: 'Two streets behind the famous queue. A tray comes out every twenty minutes and they ring a bell. Cinnamon yes, icing sugar no, and eat it standing up.',
    },
    {
      author: 'priya',
      placeName: 'Palácio das Andorinhas',
      category: 'stay',
      budgetBand: 4,
      pin: [38.7119, -9.1303],
      pictures: [['terrace', 'dawn']],
      body: 'Eleven rooms above Alfama, with breakfast under a lemon tree. Ask for number seven: it is the smallest, but the bath looks at the river. Taxis can’t reach the door, so pack light.',
    },
    {
      author: 'caio',
      placeName: 'Clube do Beco',
      title: 'Fado without the set menu',
      category: 'drink',
      budgetBand: 2,
      pin: [38.7128, -9.1271],
      body: 'A neighbours’ club where the cook sings third. Thursdays from ten. Order wine and cheese, and don’t talk during the songs.',
    },
    {
      author: 'ines',
      placeName: 'Oficina Azul',
      title: 'Tiles that didn’t come off a wall',
      category: 'shopping',
      budgetBand: 2,
      pin: [38.7215, -9.1351],
      body: 'The antique tiles at the flea market are often stolen from façades. These two sisters paint new ones the old way, and the seconds in the crate by the door cost four euros.',
    },
    {
      author: 'tom',
      placeName: 'Marisqueira do Farol',
      title: 'Lunch across the river',
      category: 'food',
      budgetBand: 3,
      pin: [38.6868, -9.1478],
      pictures: [['fish'], ['coast', 'golden']],
      body: 'Ten minutes on the boat for the best seafood rice I have had. It is meant for two and feeds three. Book a table on the quay and clear the afternoon.',
    },
    {
      author: 'mina',
      placeName: 'Quiosque do Cedro',
      category: 'drink',
      budgetBand: 1,
      pin: [38.7164, -9.1487],
      pictures: [['terrace', 'morning']],
      body: 'A green kiosk in a shady garden, on flat ground, which my dad’s knees rated five stars. Iced coffee with lemon sounds wrong and isn’t.',
    },
  ],
  guides: [
    {
      author: 'ines',
      title: 'Lisbon without the queues',
      budgetBand: 2,
      cover: ['hillTown', 'noon'],
      body: 'I have lived here for thirty years and have never waited an hour for a tram. This is the day I give to friends. It runs downhill almost all the way.',
      sections: [
        {
          heading: 'Start at the top',
          body: 'Take a bus up to Graça at eight. You get the whole city in morning light, shared with two dog walkers.',
          tip: 'Senhora do Monte',
          pictures: [['hillTown', 'morning']],
        },
        {
          heading: 'Down through Mouraria',
          body: 'Follow any staircase that goes down. Stop for tiles on the way: they will wrap them for a suitcase.',
          tip: 'Oficina Azul',
        },
        {
          heading: 'Lunch where the napkins are paper',
          body: 'Look for a handwritten menu taped to the window. A half portion is enough for anyone.',
          pictures: [['fish']],
        },
        {
          heading: 'Skip the lift',
          body: 'The view that people queue for is free from the square behind it. Walk up past the ruined convent and keep to the right.',
        },
        {
          heading: 'End on the water',
          body: 'A ferry costs less than a coffee and a cake, and it beats every sunset cruise.',
          tip: 'Praia do Cais Velho',
          pictures: [['coast', 'sunset']],
        },
      ],
    },
  ],
  asks: [
    {
      author: 'sam',
      body: 'First time there, five days, and we love seafood and a good view. What shouldn’t we miss?',
      budgetBand: 2,
      categories: ['food', 'sight'],
      dates: [12, 16],
      answers: [
        {
          guestName: 'Dad',
          tips: [
            ['Senhora do Monte', 'Take a jumper, it gets windy.'],
            ['cais das ostras', 'Your mother still talks about the prawns.'],
          ],
        },
        {
          author: 'ines',
          body: 'You picked a good week. Bring shoes that grip: the pavements are polished like ice.',
          tips: [
            ['Senhora do Monte', 'Highest view in town. Walk down, not up.'],
            [
              'Tasca da Maré',
              'Grilled sardines, six tables, no sign. Closed on Mondays, when no boats land.',
            ],
            ['The Cacilhas ferry', 'Sit on the left going out.'],
          ],
        },
        { author: 'giulia', tips: [['Forno da Torre', 'Warm custard tarts with no queue.']] },
        {
          author: 'tom',
          tips: [
            ['Cais das Ostras', 'Worth the queue. Ask for upstairs.'],
            ['Ginjinha do Arco', 'One cherry liqueur on the way home. One.'],
          ],
        },
        {
          guestName: 'Marta',
          tips: [
            ['Cais das Ostras', 'Clams first, steak sandwich last. Go at six.'],
            ['The tile museum', 'For the one rainy morning.'],
          ],
        },
      ],
    },
    {
      author: 'sigrid',
      body: 'Is there a beach I can reach without a car, where a beginner can rent a surfboard?',
      budgetBand: 1,
      categories: ['activity'],
      dates: [70, 77],
      answers: [
        {
          author: 'ines',
          tips: [
            [
              'Escola da Duna',
              'Ferry, then a short bus ride. Small waves, patient teachers and dry wetsuits.',
            ],
          ],
        },
      ],
    },
  ],
};
