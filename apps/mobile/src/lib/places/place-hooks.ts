import { skipToken } from '@reduxjs/toolkit/query';
import type { City } from '@wayword/contract/discovery';
import type { Page } from '@wayword/contract/page';

import { queryApi, type QueryReply } from '../queries/query-api';
import { useReadResult, type ReadResult } from '../queries/query-results';

const NO_CITIES: City[] = [];

const { useListCitiesQuery } = queryApi.injectEndpoints({
  endpoints: (build) => ({
    listCities: build.query<QueryReply<Page<City>>, string>({
      query: (q) => (callApi) => callApi('listCities', { query: { q } }),
    }),
  }),
});

/**
 * Cities that start with `prefix`, the most used first: the empty string gives the popular ones,
 * and undefined makes no request. `items` keeps the previous result while the next one loads.
 */
export function useCities(prefix: string | undefined): ReadResult<City[]> & { items: City[] } {
  const query = useListCitiesQuery(prefix?.trim() ?? skipToken);
  const cities = (query.isFetching ? query.data : query.currentData)?.value?.items;
  return { ...useReadResult(query, 'discovery', cities), items: cities ?? NO_CITIES };
}
