const MEGABYTE = 1024 * 1024;

/** Maximum text lengths, in code points after `normalizeText`. */
export const textLimits = {
  title: 120,
  placeName: 120,
  destination: 120,
  personName: 60,
  city: 80,
  url: 2048,
  email: 254,
  handle: 20,
  bio: 160,
  question: 500,
  postBody: 2000,
  sectionBody: 2000,
  answerBody: 1000,
  answerTipNote: 1000,
  itemNote: 2000,
  chatMessage: 10_000,
  reportDetails: 1000,
  searchQuery: 200,
  cursor: 2000,
} as const;

export const minimumTextLengths = { handle: 3, question: 10 } as const;

export const countLimits = {
  pageItems: 20,
  postPhotos: 6,
  sectionPhotos: 6,
  guideSections: 50,
  answerTips: 5,
  linkAnswersPerHour: 20,
  chatMessageTips: 100,
  tripItems: 2000,
  tripMembers: 50,
  tripDays: 730,
} as const;

export const byteLimits = {
  jsonBody: MEGABYTE,
  itemBatchBody: 8 * MEGABYTE,
  photo: 10 * MEGABYTE,
  importFile: 5 * MEGABYTE,
} as const;

export const photoLimits = { longEdgePixels: 2048, inputPixels: 100_000_000 } as const;
