/** Consecutive seeds from `SIMULATION_SEED`, as many as the environment variable `countName` says. */
export function listSeeds(countName: string, defaultCount: number) {
  const firstSeed = Number(process.env.SIMULATION_SEED ?? 1);
  const length = Number(process.env[countName] ?? defaultCount);
  return Array.from({ length }, (_value, index) => firstSeed + index);
}
