import type { Context } from '../../services/api/src/domain/context';
import { backdateActivity, backdatePost } from './backdate';
import { sampleCities } from './city-list';
import type { SampleCity } from './sample-types';
import { seedAsk } from './seed-asks';
import { seedGuide, seedTip } from './seed-posts';
import { seedTravellers, type UserIds } from './seed-travellers';
import { seedTrip } from './seed-trips';
import { sampleTrips } from './trips';

/** Ages grow with `cityIndex` and a post's index, so that the feeds mix cities and post types. */
async function seedCity(
  context: Context,
  userIds: UserIds,
  city: SampleCity,
  cityIndex: number,
): Promise<void> {
  for (const [index, tip] of city.tips.entries()) {
    const tipId = await seedTip(context, userIds, city, tip);
    await backdatePost(context.database, tipId, 1 + cityIndex * 6 + index ** 3 * 2);
  }
  for (const guide of city.guides) {
    const guideId = await seedGuide(context, userIds, city, guide);
    await backdatePost(context.database, guideId, 2 + cityIndex * 6);
  }
  for (const [index, ask] of city.asks.entries()) {
    const askId = await seedAsk(context, userIds, city, ask);
    await backdatePost(context.database, askId, 6 + cityIndex ** 2 * 4 + index * 48);
  }
}

/**
 * Seeds once per database. Every step can be repeated and the marker table is created last, so an
 * interrupted run is completed by the next one, and later edits to the sample data are kept.
 */
export async function seedSampleData(context: Context): Promise<void> {
  const { database } = context;
  if (await database.queryOne(`SELECT FROM pg_tables WHERE tablename = 'sample_data_marker'`))
    return;
  // DATABASE_URL may come from a .env file that points at a database with real accounts.
  if (await database.queryOne(`SELECT FROM users WHERE email NOT LIKE '%@example.test' LIMIT 1`))
    return;

  const userIds = await seedTravellers(context);
  await Promise.all(sampleCities.map((city, index) => seedCity(context, userIds, city, index)));
  for (const trip of sampleTrips) await seedTrip(context, userIds, trip);
  await backdateActivity(database, Object.values(userIds));
  await database.execute('CREATE TABLE sample_data_marker ()');
}
