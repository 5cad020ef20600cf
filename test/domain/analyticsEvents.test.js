import fc from 'fast-check';
import { analyticsEventSchema } from '../../src/domain/analyticsEvents.js';

it.each([
  ['app_opened', {}],
  ['match_started', { source: 'manual' }],
  ['loading_scan_finished', { readCount: 0 }],
  ['loading_scan_finished', { readCount: 10 }],
  ['offer_ranked', { source: 'scan' }],
  ['augment_scan_timed_out', { readCount: 4 }],
  ['help_prompt_answered', { answer: 'no' }],
  ['data_update_failed', { cause: 'unsupportedSchema' }],
  ['app_error', { source: 'recognizer' }],
])('accepts %s with %j', (event, props) => {
  expect(analyticsEventSchema.isValidSync({ event, props })).toBe(true);
});

it.each([
  ['an undeclared event', { event: 'screen_viewed', props: {} }],
  ['an Object.prototype key as the event', { event: 'constructor', props: {} }],
  ['an undeclared key', { event: 'app_opened', props: {}, deviceId: '1' }],
  ['an undeclared prop', { event: 'offer_ranked', props: { source: 'scan', text: 'Deft' } }],
  ['a body without props', { event: 'app_opened' }],
  ['a missing prop', { event: 'match_started', props: {} }],
  ["another event's value", { event: 'app_error', props: { source: 'scan' } }],
  ['a count above 10 champions', { event: 'loading_scan_finished', props: { readCount: 11 } }],
  ['a count above 4 cards', { event: 'augment_scan_timed_out', props: { readCount: 5 } }],
  ['a negative count', { event: 'loading_scan_finished', props: { readCount: -1 } }],
  ['a fractional count', { event: 'loading_scan_finished', props: { readCount: 1.5 } }],
  ['a count as a string', { event: 'loading_scan_finished', props: { readCount: '3' } }],
])('rejects %s', (_, body) => {
  expect(analyticsEventSchema.isValidSync(body)).toBe(false);
});

it('rejects arbitrary JSON values without an exception', () => {
  fc.assert(
    fc.property(fc.jsonValue(), fc.jsonValue(), (event, props) => {
      expect(analyticsEventSchema.isValidSync({ event, props })).toBe(false);
    }),
    { seed: 1 },
  );
});
