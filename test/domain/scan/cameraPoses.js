import fc from 'fast-check';

/** Arguments for `transformLines`. */
export const cameraPoses = fc.record({
  tiltDegrees: fc.integer({ min: -12, max: 12 }),
  keystone: fc.integer({ min: -10, max: 10 }).map((percent) => percent / 100),
  scale: fc.integer({ min: 40, max: 200 }).map((percent) => percent / 100),
});
