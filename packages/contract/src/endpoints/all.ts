import { accountEndpoints } from './account';
import { authEndpoints } from './auth';
import { discoveryEndpoints } from './discovery';
import { peopleEndpoints } from './people';
import { postEndpoints } from './posts';
import { systemEndpoints } from './system';
import { tripMemberEndpoints } from './trip-members';
import { tripEndpoints } from './trips';

/** Every endpoint by its OpenAPI operation id. */
export const endpoints = {
  ...systemEndpoints,
  ...authEndpoints,
  ...accountEndpoints,
  ...peopleEndpoints,
  ...discoveryEndpoints,
  ...postEndpoints,
  ...tripEndpoints,
  ...tripMemberEndpoints,
};
