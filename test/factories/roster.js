export const createRoster = (overrides) => ({
  myChampionId: 'jinx',
  allyIds: ['ahri', 'garen', 'thresh', 'zed'],
  enemyIds: ['malphite', 'sion', 'leona', 'lux', 'soraka'],
  ...overrides,
});
