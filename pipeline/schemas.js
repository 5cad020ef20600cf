import { array, lazy, object, string } from 'yup';

export const numericIdSchema = string().required().matches(/^\d+$/);

export const createListSchema = (elementSchema) => array(elementSchema.required()).required();

/** Returns the schema of an object with arbitrary keys whose values all match `valueSchema`. */
export const createRecordSchema = (valueSchema) =>
  lazy((record) => object(Object.fromEntries(Object.keys(record ?? {}).map((key) => [key, valueSchema]))).required());
