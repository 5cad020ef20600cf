import { array, lazy, number, object, string } from 'yup';
import { CHAMPION_TAGS } from '../src/domain/bundleFormat.js';

export const numericIdSchema = string().required().matches(/^\d+$/);

export const integerSchema = number().required().integer();

export const championTagSchema = string().required().oneOf(CHAMPION_TAGS);

/** A part of a reason line. The app adds the punctuation that follows it. */
export const clauseSchema = string()
  .required()
  .matches(/^\S.*[\p{L}\p{N}]$/u, '${path} must be one trimmed line with no final punctuation');

export const createListSchema = (elementSchema) => array(elementSchema.required()).required();

/** Returns the schema of an object with arbitrary keys whose values all match `valueSchema`. */
export const createRecordSchema = (valueSchema, { allowEmpty = true } = {}) =>
  lazy((record) => {
    const keys = Object.keys(record ?? {});
    return object(Object.fromEntries(keys.map((key) => [key, valueSchema])))
      .required()
      .test('not-empty', '${path} must not be empty', () => allowEmpty || keys.length > 0);
  });
