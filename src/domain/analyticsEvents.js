import { number, object, string } from 'yup';
import { MAX_OFFER_SIZE, TEAM_SIZE } from './gameRules.js';
import { UPDATE_FAILURE } from './updateStatus.js';

const createEnumSchema = (values) => string().required().oneOf(values);
const createCountSchema = (maxCount) => number().required().integer().min(0).max(maxCount);

const entrySourceSchema = createEnumSchema(['scan', 'manual']);

/** Every prop is an enum or a small count, so no event can carry text or an identifier. See docs/privacy.md. */
const PROP_SCHEMAS_BY_EVENT = {
  app_opened: {},
  match_started: { source: entrySourceSchema },
  loading_scan_finished: { readCount: createCountSchema(2 * TEAM_SIZE) },
  offer_ranked: { source: entrySourceSchema },
  augment_scan_timed_out: { readCount: createCountSchema(MAX_OFFER_SIZE) },
  help_prompt_answered: { answer: createEnumSchema(['yes', 'no']) },
  data_update_failed: { cause: createEnumSchema(Object.values(UPDATE_FAILURE)) },
  app_error: { source: createEnumSchema(['render', 'database', 'camera', 'recognizer']) },
};

/** Validates `{ event, props }` without coercion and rejects undeclared keys. */
export const analyticsEventSchema = object({
  event: createEnumSchema(Object.keys(PROP_SCHEMAS_BY_EVENT)),
  props: object()
    .required()
    .noUnknown()
    .when('event', ([event], schema) => schema.shape(PROP_SCHEMAS_BY_EVENT[event] ?? {})),
})
  .label('JSON body')
  .required()
  .noUnknown()
  .strict();
