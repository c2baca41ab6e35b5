import type { ServerConfig } from '@wayword/contract/server-config';

import { queryApi, type QueryReply } from '../queries/query-api';
import { useReadResult, type ReadResult } from '../queries/query-results';

const MAX_AGE_SECONDS = 60;

const { useGetConfigQuery } = queryApi.injectEndpoints({
  endpoints: (build) => ({
    getConfig: build.query<QueryReply<ServerConfig>, void>({
      query: () => (callApi) => callApi('getConfig', {}),
    }),
  }),
});

/** The operator's settings. Works while signed out. */
export function useServerConfig(): ReadResult<ServerConfig> {
  const query = useGetConfigQuery(undefined, { refetchOnMountOrArgChange: MAX_AGE_SECONDS });
  return useReadResult(query, 'config', query.currentData?.value);
}
